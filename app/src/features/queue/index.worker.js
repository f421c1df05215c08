export { createPassSender } from "./lib/passSender";

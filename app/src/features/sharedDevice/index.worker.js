export { sendLeftReports } from "./lib/passes";

export { BackgroundWork } from "./components/BackgroundWork";
export { defineBackgroundWork } from "./lib/schedule";

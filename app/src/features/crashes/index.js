export { AppBoundary, ScreenBoundary, TaskBoundary } from "./components/Boundaries";
export { copyLog } from "./lib/copyLog";

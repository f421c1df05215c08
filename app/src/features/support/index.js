export { AppBoundary, ScreenBoundary, TaskBoundary } from "./components/Boundaries";
export { SupportSection } from "./components/SupportSection";
export { UpdateNotice } from "./components/UpdateNotice";

export { LeftReportsSender, SharedDeviceNotice } from "./components/LeftReports";
export { SharedDeviceSection } from "./components/SharedDeviceSection";
export { SharedSession } from "./components/SharedSession";
export { sendLeftReports } from "./lib/passes";

export { LeftReportsSender, SharedDeviceNotice } from "./components/LeftReports";
export { SharedDeviceRow } from "./components/SharedDeviceRow";
export { SharedSession } from "./components/SharedSession";
export { sendLeftReports } from "./lib/passes";

/* What the first download uses of the second. SecondDownload.js loads this file. */
import "../locales/signedIn";

export { Toasts } from "../components/Toasts";
export { LeftReportsSender, SharedDeviceNotice } from "../features/sharedDevice";
export { SignedInApp } from "./SignedInApp";

export { ErrorLogRow, VersionLine } from "./components/SupportFacts";
export { UpdateNotice } from "./components/UpdateNotice";

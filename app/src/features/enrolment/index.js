export { RollOut } from "./components/RollOut";
export { LocalOnlyNotice, SlipSheet } from "./components/SlipSheet";
export { useIssueCode, usePrintWaiting, useRollOut } from "./hooks/useSlips";

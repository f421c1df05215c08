export { PayrollColumns } from "./components/PayrollColumns";
export { PayrollOutcome } from "./components/PayrollOutcome";
export { RollOut } from "./components/RollOut";
export { LocalOnlyNotice, SlipSheet } from "./components/SlipSheet";
export { usePayroll } from "./hooks/usePayroll";
export { useIssueCode, usePrintWaiting, useRollOut } from "./hooks/useSlips";

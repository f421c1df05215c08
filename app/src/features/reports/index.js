export { ReportAge, ReportCard } from "./components/ReportCard";
export { ReportFlags, ReportStatusChip, riskTone } from "./components/ReportFlags";
export {
  cacheSentReport,
  useOwnCounts,
  useOwnReports,
  useOwnReportsAhead,
  useSentReportId,
} from "./hooks/useOwnReports";
export {
  reportKey,
  useAddComment,
  useReport,
  useReportsAhead,
  useReportStep,
  useSimilarCount,
  useSimilarReports,
  useStepOnChosen,
} from "./hooks/useReport";
export { useReportCounts, useReports } from "./hooks/useReports";
export { clockText, eventDaysText, eventTitle } from "./lib/eventWords";
export { areaOptions, optionsOf, severityOptions } from "./lib/options";
export {
  areaText,
  asSentText,
  filingText,
  findingsOf,
  formText,
  linkLine,
  nameOnScreen,
  referenceLine,
  riskTitle,
  statusText,
} from "./lib/wording";

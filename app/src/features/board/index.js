export { fetchEntries } from "./api/board";
export { EntryText, MeTooButton, Picture, placeAndDay, textOf } from "./components/EntryParts";
export { LatestFixes, LatestPlans } from "./components/HomeBoard";
export { KnownProblems } from "./components/KnownProblems";
export { PhotoAgreement } from "./components/PhotoAgreement";
export { ReportOnBoard } from "./components/ReportOnBoard";
export { entryKey, reportOnBoardKey, usePlans, useReportOnBoard } from "./hooks/useBoard";

export { ExportMenu } from "./components/ExportMenu";
export { Filters, RangeSheet } from "./components/Filters";
export { Overview } from "./components/Overview";
export { useFilter, useFilterNames } from "./hooks/useFilter";
export { useOverview, useRecords } from "./hooks/useOverview";
export { formatDays, formatHours, formatRange, say } from "./lib/words";

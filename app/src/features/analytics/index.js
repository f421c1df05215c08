export { ExportMenu } from "./components/ExportMenu";
export { FilterPill, Filters, FIVE_YEARS, RangeSheet } from "./components/Filters";
export { Overview } from "./components/Overview";
export { RowsChart } from "./components/RowsChart";
export { useFilter, useFilterNames } from "./hooks/useFilter";
export { useOverview, useRecords } from "./hooks/useOverview";
export { formatDays, formatHours, formatRange, formatShare, say } from "./lib/words";

export { ColumnMatcher } from "./components/ColumnMatcher";
export { FileIntro } from "./components/FileIntro";
export { ImportOutcome } from "./components/ImportOutcome";
export { ImportProgress } from "./components/ImportProgress";
export { SeparatorField } from "./components/SeparatorField";
export { useExport } from "./hooks/useExport";
export { useImport } from "./hooks/useImport";

export { IndicatorsLink } from "./components/IndicatorsLink";
export { MonthTable } from "./components/MonthTable";
export { NumbersForm } from "./components/NumbersForm";
export { YearFigures } from "./components/YearFigures";
export {
  useAccidents,
  useDeadlines,
  useHeadcounts,
  useIndicators,
  useSaveDeadlines,
  useSaveHeadcount,
  useSaveTargets,
  useTargets,
} from "./hooks/useIndicators";
export { useYearAndSite } from "./hooks/useYearAndSite";
export { recordsOf } from "./lib/records";
export { indicatorText, targetText } from "./lib/words";

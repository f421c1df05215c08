export { HazardCard } from "./components/HazardCard";
export { MatrixExport, MatrixLink } from "./components/MatrixLinks";
export { useHazards } from "./hooks/useHazards";

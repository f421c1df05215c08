export { useAreaNames, useAreas, useSaveArea, useUnsupervised } from "./hooks/useAreas";
export { areaOptions, isInUseAmong } from "./lib/areaOptions";

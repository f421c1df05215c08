export { useAreaNames, useAreas, useSaveArea, useUnsupervised } from "./hooks/useAreas";
export { areaOptions } from "./lib/areaOptions";

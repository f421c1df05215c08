export { useAreaNames, useAreas, useSaveArea, useUnsupervised } from "./hooks/useAreas";
export { useEmergency, useSiteNames, useSiteOptions, useSites } from "./hooks/useSites";
export { emergencyAt } from "./lib/sites";
export { areaOption, areaOptions, isInUseAmong } from "./lib/areaOptions";

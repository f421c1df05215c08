export { areasQuery, useAreaNames, useAreas, useSaveArea, useUnsupervised } from "./hooks/useAreas";
export {
  useEmergency,
  usePlacesOf,
  useSiteNames,
  useSiteOptions,
  useSites,
} from "./hooks/useSites";
export { emergencyAt } from "./lib/sites";
export { areaOptions, isInUseAmong, namedOption } from "./lib/areaOptions";

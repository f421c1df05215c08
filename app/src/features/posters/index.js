export { GuestSwitch } from "./components/GuestSwitch";
export { PosterRow } from "./components/PosterRow";
export { usePosterKeys } from "./hooks/usePosterKeys";
export { printPosters } from "./lib/printPosters";

import { useModule } from "../../../hooks/useModule";

/** The lists of countries and time zones, which few screens need. */
export const usePlaces = () => useModule("places", () => import("../lib/places"));

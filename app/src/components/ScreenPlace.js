import { createContext } from "react";

/**
 * The `navigation` and `route` of the screen that a component is in, and whether it is `inTabs`.
 * React Navigation's own contexts would bring that library into the sign-in screen's download.
 */
export const ScreenPlace = createContext({});

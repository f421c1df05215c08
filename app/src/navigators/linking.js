import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Platform } from "react-native";
import { takeLink } from "../helpers/incomingLink";

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** An address that is unknown, or not for this role, gives way to Home's. */
const stateOrHome = (path, options) =>
  getStateFromPath(path, options) ?? getStateFromPath("/app/home", options);

export function linkingFor(tabs, pushed) {
  const config = {
    // The tabs go under any linked screen, so that Back works after a reload.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(pushed) },
  };
  if (Platform.OS === "web") {
    return { prefixes: [], config: { ...config, path: "app" }, getStateFromPath: stateOrHome };
  }
  return { prefixes: ["osr://", createURL("/")], config, getInitialURL: takeLink };
}

import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Platform } from "react-native";
import { takeLink } from "../helpers/incomingLink";

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export function linkingFor(user, tabs, pushed) {
  function stateWithParents(path, options) {
    const state = getStateFromPath(path, options);
    const top = state?.routes.at(-1);
    const parent = pushed.find(({ name }) => name === top?.name)?.parent?.(top.params ?? {}, user);
    const below = parent && stateWithParents(`/app/${parent}`, options)?.routes;
    return below ? { index: below.length, routes: [...below, top] } : state;
  }
  // An address that is unknown, or not for this role, gives way to Home's.
  const stateOrHome = (path, options) =>
    stateWithParents(path, options) ?? getStateFromPath("/app/home", options);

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

import { Platform } from "react-native";

/** The web app talks to the server that served it. A phone has to be told. */
export const fixedServer = () => (Platform.OS === "web" ? globalThis.location.origin : null);

import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import App from "./App";
import { fetchNextFiles } from "./src/helpers/fetchNextFiles";
import { logUncaught } from "./src/helpers/logUncaught";
import { manageFocus } from "./src/helpers/manageFocus";

fetchNextFiles();
logUncaught();
manageFocus();
// Expo leaves this line out of the web app, whose first download would otherwise hold the queue.
if (Platform.OS !== "web") require("./src/features/background").defineBackgroundWork();
registerRootComponent(App);

import { registerRootComponent } from "expo";
import App from "./App";
import { defineBackgroundWork } from "./src/features/background";
import { logUncaught } from "./src/helpers/logUncaught";
import { manageFocus } from "./src/helpers/manageFocus";

logUncaught();
manageFocus();
defineBackgroundWork();
registerRootComponent(App);

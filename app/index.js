import { registerRootComponent } from "expo";
import App from "./App";
import { logUncaught } from "./src/helpers/logUncaught";
import { manageFocus } from "./src/helpers/manageFocus";

logUncaught();
manageFocus();
registerRootComponent(App);

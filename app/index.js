import { registerRootComponent } from "expo";
import App from "./App";
import { manageFocus } from "./src/helpers/manageFocus";

manageFocus();
registerRootComponent(App);

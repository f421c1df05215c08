import { logError } from "./log";

export function logUncaught() {
  addEventListener("error", ({ error }) => logError("uncaught", error));
  addEventListener("unhandledrejection", ({ reason }) => logError("uncaught", reason));
}

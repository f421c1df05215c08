import { logError } from "./log";

/** Logs errors that no boundary catches, such as those of a timer or a button. */
export function logUncaught() {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError("uncaught", error);
    usual(error, isFatal);
  });
}

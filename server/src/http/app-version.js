import { Refusal } from "../refusal.js";

/** What an app needs to sign in and to send its queue. No version is ever refused these. */
const FOR_EVERY_VERSION = /^(GET \/health$|POST \/auth\/|POST \/reports$|PUT .*\/photos\/)/;

const isOlder = (version, other) => version.localeCompare(other, "en", { numeric: true }) < 0;

/** Tells an installed app that is too old to update. A program that names no version is let in. */
export const refuseOldApps = (oldestApp) => (request, reply, done) => {
  const version = request.headers["x-app-version"];
  const tooOld = version && isOlder(version, oldestApp);
  const refused =
    tooOld && !FOR_EVERY_VERSION.test(`${request.method} ${request.routeOptions.url}`);
  done(refused ? new Refusal(426, "core:update_required") : undefined);
};

const { join } = require("node:path");
const { generateSW } = require("workbox-build");

/** Lets the web app start offline by keeping every built file. API replies never pass through it. */
async function writeServiceWorker(dist) {
  const { warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ["**/*"],
    // Workbox's default leaves out node_modules, which is in the path of fonts and icons.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    swDest: join(dist, "sw.js"),
    navigateFallback: "index.html",
    importScripts: ["notification-taps.js"],
    // A new release takes over at the next start, even while another tab stays open.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

module.exports = { writeServiceWorker };

const { join } = require("node:path");
const { build } = require("esbuild");
const { generateSW } = require("workbox-build");

const SENDER = "background-sync.js";

// zod would bring its messages in every language.
const withoutZodLocales = {
  name: "without-zod-locales",
  setup: ({ onLoad }) => onLoad({ filter: /zod.v4.locales.index\.js$/ }, () => ({ contents: "" })),
};

/** It fails if the sender comes to import a component or an Expo module, which need a page. */
const bundleSender = (dist) =>
  build({
    entryPoints: [join(__dirname, "../src/features/background/serviceWorker.js")],
    outfile: join(dist, SENDER),
    bundle: true,
    minify: true,
    target: "es2020",
    resolveExtensions: [".worker.js", ".web.js", ".js", ".json"],
    alias: { "react-native": "react-native-web" },
    plugins: [withoutZodLocales],
  });

/** Lets the web app start offline by keeping every built file. API replies never pass through it. */
async function writeServiceWorker(dist) {
  await bundleSender(dist);
  const { warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ["**/*"],
    // Files are fetched one after another, and the app never shows the navigator's own icons.
    globIgnores: ["metadata.json", SENDER, "assets/**/@react-navigation/**"],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    swDest: join(dist, "sw.js"),
    navigateFallback: "index.html",
    importScripts: ["notification-taps.js", SENDER],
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

import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

// The first two draw the address bar's pop-up, which costs each new window a second of processor
// time. This switch replaces Playwright's own list, so the rest are those of it that matter here.
const UNWANTED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** Launches the first of these programs that is on PATH, or else Playwright's own download. */
const launching = (...names) => ({
  executablePath: names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find((file) => existsSync(file)),
  args: [`--disable-features=${UNWANTED_FEATURES}`],
});

const WHOLE_BROWSER = ["chromium", "chromium-browser"];
// The headless shell takes less processor time, but these need notifications or a profile on disk.
const NEED_WHOLE_BROWSER = /(closed-app|reminders|queue-kills)\.spec\.js$/;

export default defineConfig({
  testDir: "e2e",
  // These are plain JavaScript, which Playwright need not compile.
  build: { external: ["**/server/**", "**/domain/**"] },
  fullyParallel: true,
  workers: process.env.CI ? "100%" : 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  projects: [
    { name: "browser", testMatch: NEED_WHOLE_BROWSER },
    {
      name: "shell",
      testIgnore: NEED_WHOLE_BROWSER,
      use: { launchOptions: launching("chromium-headless-shell", ...WHOLE_BROWSER) },
    },
  ],
  use: {
    launchOptions: launching(...WHOLE_BROWSER),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Bogota",
    reducedMotion: "reduce",
    // A test of the installed app allows them; elsewhere they would hide requests from page.route.
    serviceWorkers: "block",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});

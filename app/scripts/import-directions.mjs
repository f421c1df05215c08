import { readdirSync } from "node:fs";

/** The features that signing in and reporting need. Each may use only those before it. */
const EARLY_FEATURES = [
  "crashes",
  "signIn",
  "support",
  "areas",
  "organisation",
  "photos",
  "forms",
  "reports",
  "queue",
  "account",
  "shifts",
  "guests",
  "sharedDevice",
  "actions",
  "notifications",
  "reminders",
  "board",
  "consent",
  "background",
  "reporting",
];

/** The features that only late screens need. They come after the early ones, under the same rule. */
const LATE_FEATURES = [
  "training",
  "duty",
  "triage",
  "transfer",
  "letterhead",
  "schedules",
  "sites",
  "posters",
  "publishing",
  "privacy",
  "formEditor",
  "incidents",
  "indicators",
  "analytics",
  "checks",
  "committee",
  "hazards",
  "enrolment",
  "admin",
];

const FEATURES = [...EARLY_FEATURES, ...LATE_FEATURES];

for (const name of readdirSync(new URL("../src/features", import.meta.url))) {
  if (!FEATURES.includes(name)) throw new Error(`List the feature ${name} in ${import.meta.url}`);
}

const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);
const inFeatures = (...names) => inApp(...names.map((name) => `features/${name}`));
const featuresBut = (name) => inFeatures(...FEATURES.filter((other) => other !== name));

const PLAIN_PARTS = inApp("api", "redux", "helpers", "constants", "locales", "assets");
const SHARED_PARTS = inApp("hooks", "components");
const VIEWS = [
  ...inApp("screens", "components"),
  ...inFeatures(...FEATURES.map((name) => `${name}/components`)),
];

/** ESLint's zones for the app: each `target` may not import `from`. */
export const APP_DIRECTIONS = [
  { target: PLAIN_PARTS, from: SHARED_PARTS },
  { target: [...PLAIN_PARTS, ...SHARED_PARTS], from: inApp("features", "screens", "navigators") },
  { target: inApp("features"), from: inApp("screens", "navigators") },
  { target: inApp("screens"), from: inApp("navigators") },
  ...FEATURES.map((name) => ({
    target: [...featuresBut(name), ...inApp("screens", "navigators"), "./app/App.js"],
    from: inFeatures(name)[0],
    except: ["./index.js"],
    message: "A feature is reached only through its index.",
  })),
  ...FEATURES.slice(0, -1).map((name, place) => ({
    target: inFeatures(name),
    from: inFeatures(...FEATURES.slice(place + 1)),
    message: "A feature uses only those listed before it in app/scripts/import-directions.mjs.",
  })),
  {
    target: inApp("navigators", "screens/account", "screens/reporting"),
    from: inFeatures(...LATE_FEATURES),
    message: "This would run a late feature's code before the first screen is shown.",
  },
  {
    target: VIEWS,
    from: "./app/src/api",
    except: ["./errors.js"],
    message: "Requests go through a hook.",
  },
  {
    target: VIEWS,
    from: inFeatures(...FEATURES.map((name) => `${name}/api`)),
    message: "Requests go through a hook.",
  },
];

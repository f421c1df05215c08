import { readdirSync } from "node:fs";

const FEATURES = readdirSync(new URL("../src/features", import.meta.url));

/** These stay out of the web app's first download, so only late screens and each other use them. */
const LATE_FEATURES = ["admin", "analytics", "formEditor", "posters", "schedules", "transfer"];

const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);
const inFeatures = (...names) => inApp(...names.map((name) => `features/${name}`));
const featuresBut = (...names) => inFeatures(...FEATURES.filter((name) => !names.includes(name)));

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
  {
    target: [
      ...featuresBut(...LATE_FEATURES),
      ...inApp("navigators", "screens/account", "screens/reporting", "screens/triage"),
    ],
    from: inFeatures(...LATE_FEATURES),
    message: "This would pull a late feature into the web app's first download.",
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

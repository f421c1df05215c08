// Besides React Native's and Expo's packages, these reach Jest as ES modules.
const TRANSFORMED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "immer",
  "react-redux",
  "d3-",
  "internmap",
  "uuid",
];

// Every test runs under Android. These also run under iOS: they are the main journeys, and those
// that reach code which differs between the two systems.
const ALSO_ON_IOS = [
  "actions/editor",
  "background/task",
  "common/device",
  "common/overlay",
  "common/safeArea",
  "common/saveFile",
  "common/screenReader",
  "common/system",
  "reminders/push",
  "reporting/reporting",
  "triage/path",
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: (platform === "ios" ? ALSO_ON_IOS : ["**/*"]).map(
      (path) => `<rootDir>/test/${path}.test.js`,
    ),
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // Node's build of axios, so that tests make real HTTP requests.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  };
};

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 180_000 };

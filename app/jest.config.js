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

// What these tests exercise has no code for one platform alone, so they run under Android only.
const SAME_ON_BOTH = [
  "account/(addresses|deletion|session)",
  "common/(cache|permissions|screens|texts)",
  "reporting/queue",
  "upgrade/",
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    testPathIgnorePatterns: platform === "ios" ? SAME_ON_BOTH.map((path) => `/test/${path}`) : [],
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

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 300_000 };

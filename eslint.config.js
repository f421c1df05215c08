import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { SERVER_STACK } from "./server/stack.js";
import { APP_DIRECTIONS } from "./app/scripts/import-directions.mjs";

const TOOLING = ["./bench", "./checks", "./e2e", "./scripts"];

/** Each `target` may not import `from`. */
const IMPORT_DIRECTIONS = [
  { target: "./domain/src", from: ["./app", "./server", "./domain/test", ...TOOLING] },
  { target: "./server", from: "./app" },
  ...SERVER_STACK,
  { target: "./server/src", from: ["./server/test", ...TOOLING] },
  {
    target: "./server/src",
    from: "./server/src/**/*routes.js",
    message: "A route calls a service, never the other way round.",
  },
  {
    target: ["./app/src", "./app/App.js", "./app/index.js"],
    from: ["./server", "./app/test", ...TOOLING],
  },
  ...APP_DIRECTIONS,
];

const NETWORK = ["axios", "socket.io-client"].map((name) => ({
  name,
  message: "Only the modules in api/ make requests.",
}));
const QUERIES = { name: "@tanstack/react-query", message: "Hooks own queries and their keys." };

const NEEDS_THE_OPEN_APP = {
  regex: "react|expo|/(api|components|hooks|locales|redux)(/|$)",
  message: "The queue's store and sender must be able to run with no screen open.",
};

const COLOUR = String.raw`/^#[0-9a-f]{3,8}$|:\s*#[0-9a-f]{3,8}\b|(rgb|hsl)a?\(/i`;
const colourLiterals = [`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map(
  (selector) => ({ selector, message: "Colours belong in assets/theme." }),
);

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "app/ios", "app/android", "data", "test-results"]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      // With no type checker, these are what catch a misspelt import.
      "import/named": "error",
      "import/default": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTIONS },
      ],
      "max-lines": ["error", 300],
      "prefer-const": "error",
    },
  },
  {
    ignores: ["app/**"],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures call a `use` that is not React's.
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  {
    files: ["server/**", "domain/**", "bench/**"],
    languageOptions: { globals: withoutBrowser() },
  },
  {
    // The workspace hoists every library, so a wrong one would be missed only once installed.
    files: ["domain/src/**", "server/{bin,src}/**", "app/src/**", "app/{App,index}.js"],
    rules: {
      "import/no-extraneous-dependencies": ["error", { devDependencies: false }],
      "import/no-relative-packages": "error",
    },
  },
  {
    files: ["domain/src/**", "app/src/**"],
    rules: { "import/no-nodejs-modules": "error" },
  },
  {
    files: ["app/src/**", "app/App.js"],
    ignores: ["app/src/api/**"],
    rules: { "no-restricted-imports": ["error", ...NETWORK] },
  },
  {
    files: ["app/src/{screens,components}/**", "app/src/features/*/components/**"],
    rules: { "no-restricted-imports": ["error", ...NETWORK, QUERIES] },
  },
  {
    files: ["app/src/**", "app/App.js"],
    ignores: ["app/src/assets/theme/**"],
    languageOptions: { globals: withoutBrowser(["document", "navigator", "window"]) },
    rules: { "no-restricted-syntax": ["error", ...colourLiterals] },
  },
  {
    files: [
      "app/src/features/queue/lib/{outbox,sender,lane,records,sweepPhotos}.js",
      "app/src/helpers/{durableStorage.web,strictStore}.js",
    ],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage"],
      "no-restricted-imports": ["error", { paths: NETWORK, patterns: [NEEDS_THE_OPEN_APP] }],
    },
  },
  { files: ["app/**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/*.config.js", "app/scripts/**", "app/test/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);

/** Expo's preset declares every browser global, which would let `name` or `status` pass as defined. */
function withoutBrowser(kept = []) {
  const unwanted = Object.keys(globals.browser).filter(
    (name) => !(name in globals.node) && !kept.includes(name),
  );
  return Object.fromEntries(unwanted.map((name) => [name, "off"]));
}

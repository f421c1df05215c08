// Bundles the app for iOS and Android, and compiles it to Hermes bytecode as a release build does.
const { execFileSync } = require("node:child_process");
const { join } = require("node:path");

// For Linux, the compiler is published for x86-64 only.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";
if (!hasCompiler) console.log(`NOT RUN: Hermes has no compiler for Linux on ${process.arch}.`);

const options = ["--platform", "ios", "--platform", "android", "--output-dir", ".expo/native"];
if (!hasCompiler) options.push("--no-bytecode");
execFileSync(process.execPath, [join(__dirname, "expo.js"), "export", ...options], {
  stdio: "inherit",
});

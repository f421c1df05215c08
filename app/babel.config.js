module.exports = {
  presets: ["babel-preset-expo"],
  // Jest cannot run import(), which Metro handles itself.
  env: { test: { plugins: ["dynamic-import-node"] } },
};

import { manifest } from "../manifest.js";

export function requireSupportedNode() {
  const needed = manifest.engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(needed, "en", { numeric: true }) >= 0) return;
  console.error(`osr needs Node ${needed} or newer, and this is ${process.versions.node}.`);
  process.exit(1);
}

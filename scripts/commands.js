import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs Node in the project's root, and ends this process too if it fails. */
export function node(args) {
  const { status } = spawnSync(process.execPath, args, { cwd: ROOT, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

/** The npm that started this script. Going through Node needs no shell on Windows. */
export const npm = (args) => node([process.env.npm_execpath, ...args]);

/*
 * The server and Expo, both reloading on save, behind one address: the web app expects its API on
 * its own origin. Flags go to `osr serve`.
 */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { createProxyServer } from "http-proxy-3";
import { ROOT } from "./commands.js";

const port = Number(process.env.PORT ?? 3000);
const [apiPort, expoPort] = [port + 1, port + 2];
const FOR_EXPO = /^\/(app|_expo|assets|hot|message|symbolicate)\b|^[^?]*\.(bundle|map)\b/;

// Node's own --watch misses texts, and on Linux loses a file that an editor saves by renaming.
const NODEMON = fileURLToPath(import.meta.resolve("nodemon/bin/nodemon.js"));
const WATCH = "--watch server/src --watch domain/src --signal SIGTERM --no-stdin --quiet".split(
  " ",
);

const proxy = createProxyServer().on("error", (error, request, reply) => {
  if (!reply.writeHead || reply.headersSent) reply.destroy();
  else reply.writeHead(502, { refresh: "2" }).end("Starting. This page reloads by itself.");
});
const routeOf = ({ url }) => ({
  target: `http://localhost:${FOR_EXPO.test(url) ? expoPort : apiPort}`,
});
const front = createServer((request, reply) => proxy.web(request, reply, routeOf(request)));
front.on("upgrade", (request, socket, head) => proxy.ws(request, socket, head, routeOf(request)));
await once(front.listen(port, process.env.OSR_HOST ?? "127.0.0.1"), "listening");

const address = `http://127.0.0.1:${port}`;
const serve = ["serve", "--host", "localhost", "--port", apiPort, "--public-url", address];
const start = (folder, args) =>
  spawn(process.execPath, args, { cwd: join(ROOT, folder), stdio: "inherit" }).on("exit", stop);
const children = [
  start(".", [NODEMON, ...WATCH, "server/bin/osr.js", ...serve, ...process.argv.slice(2)]),
  start("app", ["scripts/expo.js", "start", "--port", expoPort]),
];

function stop(code) {
  for (const child of children) child.kill();
  process.exit(Number(code) || 0);
}
process.on("SIGINT", stop).on("SIGTERM", stop);
console.log(`Open ${address}`);

import { io } from "socket.io-client";
import { signalMembers } from "../../src/live/signals.js";
import { eventually } from "../support/process.js";

/** A connected socket, with the resources it has been told of in `heard`. */
export function listen(t, server, { token }) {
  const options = { transports: ["websocket"], auth: { token }, reconnection: false };
  const socket = io(server.url, { ...options, forceNew: true });
  t?.after(() => socket.disconnect());
  const heard = [];
  socket.on("changed", (...payload) => heard.push(...payload));
  const hears = (resource) => eventually(() => heard.includes(resource), 20);
  return new Promise((resolve, reject) => {
    socket.on("connect", () => resolve({ socket, heard, hears })).on("connect_error", reject);
  });
}

/**
 * The server holds signals back for up to a second. This waits until those of every write so far
 * have gone out to these `lines`. Signals keep their order, so it sends one more, named `marker`,
 * and waits for that.
 */
export async function outlastSignals({ server, org }, lines, marker) {
  await server.ctx.write(org.id, (tx) => signalMembers(tx, marker));
  await Promise.all(lines.map((line) => line.hears(marker)));
}

import { io } from "socket.io-client";
import { eventually } from "../support/process.js";

/** A connected socket, with the resources it has been told of in `heard`. */
export function listen(t, server, { token }) {
  const options = { transports: ["websocket"], auth: { token }, reconnection: false };
  const socket = io(server.url, { ...options, forceNew: true });
  t.after(() => socket.disconnect());
  const heard = [];
  socket.on("changed", (...payload) => heard.push(...payload));
  const hears = (resource) => eventually(() => heard.includes(resource), 20);
  return new Promise((resolve, reject) => {
    socket.on("connect", () => resolve({ socket, heard, hears })).on("connect_error", reject);
  });
}

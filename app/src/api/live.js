import { io } from "socket.io-client";
import { accessToken } from "./client";

const RETRY_MS = 5000;
const listeners = new Set();

/** Calls `handler(payload)` for each event of that name, until the returned function is called. */
export function onLiveEvent(name, handler) {
  const listener = { name, handler };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function dispatch(name, payload) {
  for (const listener of listeners) if (listener.name === name) listener.handler(payload);
}

/**
 * Keeps a connection to the server until `close` is called. Besides the server's own events it gives
 * "connected", "notConnected" when a try fails, and "dropped" when the server wants this person
 * checked again.
 */
export function openLive(server) {
  let sent;
  let refused;
  let retry;
  const socket = io(server, {
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: 30_000,
    async auth(give) {
      sent = await accessToken(refused).catch(() => undefined);
      give({ token: sent });
    },
  });
  socket.onAny(dispatch);
  socket.on("connect", () => dispatch("connected"));
  // socket.io comes back by itself after a broken line, but not when it was turned away.
  socket.on("connect_error", (error) => {
    dispatch("notConnected");
    if (socket.active) return;
    if (error.message !== "server_error") refused = sent;
    retry = setTimeout(() => socket.connect(), RETRY_MS);
  });
  socket.on("disconnect", (reason) => {
    if (reason !== "io server disconnect") return;
    dispatch("dropped");
    retry = setTimeout(() => socket.connect());
  });
  return {
    isConnected: () => socket.connected,
    close() {
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}

import { changesReaders } from "@osr/domain/access";
import { Server } from "socket.io";
import { notSignedIn, Refusal } from "../refusal.js";
import { HOUR } from "../time.js";
import { createCoalescer } from "./coalesce.js";
import { roomOfUser, roomsOfReport, roomsOfUser } from "./signals.js";

// Between processes a message has 8,000 bytes.
const ROOMS_A_MESSAGE = 100;

async function admit(app, socket) {
  const { token } = socket.handshake.auth;
  if (typeof token !== "string") throw notSignedIn();
  const headers = { authorization: `Bearer ${token}` };
  const { identity, user } = await app.authenticate({ headers });
  if (!user || identity.sendsOnly) throw notSignedIn();
  socket.data.rooms = roomsOfUser(user);
}

function relay(ctx, io) {
  const signals = createCoalescer((resource, rooms) => {
    for (let start = 0; start < rooms.length; start += ROOMS_A_MESSAGE) {
      io.to(rooms.slice(start, start + ROOMS_A_MESSAGE)).emit("changed", resource);
    }
  });
  ctx.events
    .on("liveSignal", signals.add)
    .on("liveEvent", (room, name, payload) => io.to(room).emit(name, payload))
    .on("userChanged", (userId) => io.in(roomOfUser(userId)).disconnectSockets(true))
    .on("reportsChanged", (changes) => {
      for (const { before, after } of changes) {
        const resources = (after ?? before).category === "training_need" ? ["training"] : [];
        // Notifications name the area, and go with the report to whoever may see it.
        if (before && after && changesReaders(before, after)) resources.push("notifications");
        for (const report of [before, after].filter(Boolean)) {
          ctx.events.emit("liveSignal", roomsOfReport(report), ["reports", ...resources]);
        }
      }
    });
  return signals;
}

export default async function liveRoutes(app) {
  const { ctx } = app;
  const shared = Boolean(ctx.config.database.url);
  const link = shared ? (await import("./processes.js")).linkProcesses(ctx) : null;
  // Without long polling a connection is one request, so a proxy needs no sticky sessions.
  const io = new Server(app.server, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 10_000,
    connectTimeout: 10_000,
    adapter: link?.adapter,
  });

  io.use((socket, next) =>
    admit(app, socket).then(next, (error) => {
      if (!(error instanceof Refusal)) ctx.log.error(error.stack);
      next(new Error(error instanceof Refusal ? error.code : "server_error"));
    }),
  );
  io.on("connection", (socket) => {
    socket.join(socket.data.rooms);
    // The app comes back with a fresh token, so even a missed "userChanged" is made good.
    const expiry = setTimeout(() => socket.disconnect(true), HOUR);
    socket.on("disconnect", () => clearTimeout(expiry));
  });
  const signals = relay(ctx, io);

  app.addHook("preClose", async () => {
    signals.stop();
    io.engine.close();
    await io.sockets.adapter.close();
    await link?.close();
  });
}

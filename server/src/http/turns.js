import { randomInt } from "node:crypto";
import { Refusal } from "../refusal.js";
import { createLine } from "./line.js";

/* These limits keep one sender from making others wait, or from filling the server's memory. */

const KILOBYTE = 1024;
const REQUESTS_AT_ONCE = 4;
const DOWNLOADS_AT_ONCE = 2;
// A request that takes longer is waiting for something, and need not hold up its sender's others.
const LONGEST_TURN_MS = 10_000;

const LARGE_BODY = 32 * KILOBYTE;
const LARGE_BODIES_AT_ONCE = 4096 * KILOBYTE;
// Every body counts as at least this large, so that only a few dozen small ones are read at a time.
const LEAST_WEIGHT = 512 * KILOBYTE;
const MOST_WAITING_EACH = 128;
// Both times are random, so that senders who arrived together do not all give up or retry together.
const patienceMs = () => randomInt(10_000, 18_000);
const busy = () => new Refusal(429, "core:busy", { retryAfter: randomInt(3, 15) });
const SLOWEST = { bytes: 10 * KILOBYTE, everyMs: 20_000 };

const senderOf = (request) => request.user?.id ?? request.ip;

/** Calls `then` once the request has been answered, or a while after its sender has gone. */
function whenAnswered(request, reply, then) {
  (request.onAnswer ??= []).push(then);
  reply.raw.once("close", () => request.onAnswer && setTimeout(then, LONGEST_TURN_MS).unref());
}

/** Resolves when the body has arrived or never will. Hangs up on a sender who has all but stopped. */
function bodyEnded({ raw, socket }) {
  if (raw.complete !== false || socket.destroyed) return Promise.resolve();
  return new Promise((resolve) => {
    let read = socket.bytesRead;
    const watch = setInterval(() => {
      if (!raw.complete && socket.bytesRead - read < SLOWEST.bytes) socket.destroy();
      read = socket.bytesRead;
    }, SLOWEST.everyMs).unref();
    function end() {
      clearInterval(watch);
      socket.off("close", end);
      resolve();
    }
    raw.once("end", end);
    socket.once("close", end);
  });
}

const announcedBytes = ({ headers }) =>
  headers["transfer-encoding"] ? Infinity : Number(headers["content-length"] ?? 0);

/** Gives `leave` once it is the sender's turn. A long wait ends in a 429, which is not a failed try. */
async function waitForTurn(line, request, reply, weight) {
  const sender = senderOf(request);
  if (request.socket.destroyed || line.waitingFor(sender) >= MOST_WAITING_EACH) throw busy();
  let leave, patience;
  const admitted = await new Promise((resolve) => {
    patience = setTimeout(resolve, patienceMs(), false);
    reply.raw.once("close", () => resolve(false));
    leave = line.join(sender, weight, () => resolve(true));
  });
  clearTimeout(patience);
  if (admitted) return leave;
  leave();
  throw busy();
}

/**
 * Gives `waitToRead(request, reply)` for a `preParsing` hook. A body stays unread in the network
 * until its turn: one for each sender, and about `capacity` bytes in all.
 */
export function createBodyLine(capacity) {
  const line = createLine({ each: 1, capacity });
  return async function waitToRead(request, reply) {
    // No one body takes over half of the room, however slowly it comes.
    const bytes = Math.min(announcedBytes(request), request.routeOptions.bodyLimit, capacity / 2);
    const leave = await waitForTurn(line, request, reply, Math.max(bytes, LEAST_WEIGHT));
    // A refused body is still read, to be thrown away, and that too is done in turn.
    const ended = bodyEnded(request);
    whenAnswered(request, reply, () => ended.then(leave));
  };
}

/** Gives an `onRequest` hook for streamed replies, each of which holds memory until it is read. */
export function createDownloadLine() {
  const line = createLine({ each: DOWNLOADS_AT_ONCE });
  return async (request, reply) => {
    reply.raw.once("close", await waitForTurn(line, request, reply, 1));
  };
}

const isReadAsText = ({ headers }) =>
  /^(application\/json|text\/plain)/i.test(headers["content-type"]);

/** Lets large JSON bodies in by turns and, if `limitEach`, runs a few of a person's requests at once. */
export function takeTurns(app, { limitEach }) {
  app.decorateRequest("onAnswer", null);
  app.addHook("onSend", (request, reply, payload, done) => {
    const steps = request.onAnswer ?? [];
    request.onAnswer = null;
    for (const step of steps) step();
    done(null, payload);
  });

  const waitToRead = createBodyLine(LARGE_BODIES_AT_ONCE);
  app.addHook("preParsing", (request, reply, payload, done) => {
    if (announcedBytes(request) <= LARGE_BODY || !isReadAsText(request)) return done();
    waitToRead(request, reply).then(() => done(), done);
  });

  if (!limitEach) return;
  const requests = createLine({ each: REQUESTS_AT_ONCE });
  app.addHook("preValidation", (request, reply, done) => {
    if (!request.user) return done();
    const leave = requests.join(request.user.id, 1, () => queueMicrotask(run));
    function run() {
      const timer = setTimeout(leave, LONGEST_TURN_MS).unref();
      whenAnswered(request, reply, () => {
        clearTimeout(timer);
        leave();
      });
      done();
    }
  });
}

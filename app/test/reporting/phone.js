import { randomUUID } from "node:crypto";
import { crc32, deflateSync } from "node:zlib";
import { AxiosError } from "axios";
import { uploadPhoto } from "../../src/features/photos/api/photos";
import { submitReport } from "../../src/features/queue/api/submissions";
import { createDraftWriter } from "../../src/features/queue/lib/draftWriter";
import { createOutbox } from "../../src/features/queue/lib/outbox";
import { createSender } from "../../src/features/queue/lib/sender";
import { takingTurns } from "../../src/helpers/takingTurns";

const LARGEST_VALUE = 2 * 1024 * 1024;

/** A black PNG one pixel high, which its width tells apart from others. */
export function pngOfWidth(width) {
  const number = (value) => Buffer.from([24, 16, 8, 0].map((shift) => value >>> shift));
  const chunk = (name, ...parts) => {
    const body = Buffer.concat([Buffer.from(name), ...parts]);
    return Buffer.concat([number(body.length - 4), body, number(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", number(width), number(1), Buffer.from([8, 0, 0, 0, 0])),
    chunk("IDAT", deflateSync(Buffer.alloc(width + 1))),
    chunk("IEND"),
  ]);
}

const reply = (status, data, headers) => ({
  status,
  data,
  headers: {
    "content-type": typeof data === "string" ? "text/html" : "application/json",
    ...headers,
  },
});
const refusal = (status, headers) =>
  reply(status, { error: { code: "x", message: "No." } }, headers);
const failWith = (code) => Promise.reject(new AxiosError(code, code));

/** What a network can do to a request, as handlers for `interceptRequests`. */
export const NETWORK = {
  fine: (config, pass) => pass(),
  offline: () => failWith("ERR_NETWORK"),
  timeout: () => failWith("ECONNABORTED"),
  replyDropped: (config, pass) => pass().then(NETWORK.offline),
  replyLate: (config, pass) => pass().then(NETWORK.timeout),
  replyGarbled: (config, pass) => pass().then(() => reply(200, { ok: true })),
  portal: async () => reply(200, "<html>Accept the terms</html>"),
  serverError: async () => refusal(503),
  tooFast: async () => refusal(429, { "retry-after": "90" }),
  refused: async () => refusal(403),
};

/**
 * A phone's disk, on which `start()` runs the app's queue. Like Android's, it cannot read a value
 * over 2 MB. `phone.disturb(name, key)` runs before each use of the disk, and may throw.
 */
export function createPhone(template) {
  const inTurn = takingTurns();
  const phone = {
    values: new Map(),
    pictures: new Map(),
    time: 0,
    disturb: () => {},
    start,
    draft,
  };

  function start() {
    let alive = true;
    // A killed app does nothing more. Failing everything that it still tries comes to the same.
    const mortal = (functions) =>
      Object.fromEntries(
        Object.entries(functions).map(([name, work]) => [
          name,
          async (...args) => {
            phone.disturb(name, args[0]);
            if (!alive) throw new Error("Killed");
            return work(...args);
          },
        ]),
      );
    const storage = mortal({
      getAllKeys: () => [...phone.values.keys()],
      setItem: (key, value) => phone.values.set(key, value),
      removeItem: (key) => phone.values.delete(key),
      getItem(key) {
        if (phone.values.get(key)?.length > LARGEST_VALUE) throw new Error("Row too big");
        return phone.values.get(key) ?? null;
      },
    });
    storage.askToKeep = () => {};
    storage.update = (key, decide) =>
      inTurn(async () => {
        const before = await storage.getItem(key);
        const after = decide(before);
        if (after === before) return;
        await (after === null ? storage.removeItem(key) : storage.setItem(key, after));
      });
    const files = mortal({
      read: (id) => phone.pictures.get(id) ?? null,
      remove: (id) => phone.pictures.delete(id),
    });
    const api = mortal({ sendReport: submitReport, sendPhoto: uploadPhoto });
    const outbox = createOutbox({ storage, files, prefix: "me:", server: "https://plant.example" });
    const lanes = createSender({ outbox, api, clock: () => phone.time });
    return {
      outbox,
      lanes,
      kill: () => (alive = false),
      records: () => outbox.getState().records,
      submit: (...args) => createDraftWriter(outbox).submit(draft(...args)),
      /** What the app does when its timers fall due. */
      async tick(milliseconds = 100_000) {
        phone.time += milliseconds;
        await outbox.load();
        await lanes.reports.run();
        await lanes.photos.run();
      },
    };
  }

  /** A filled form with photos 1, 2, … pixels wide. */
  function draft(text, photoCount = 0) {
    const [what, severity] = template.questions;
    const photos = Array.from({ length: photoCount }, () => ({ clientId: randomUUID() }));
    photos.forEach(({ clientId }, index) => phone.pictures.set(clientId, pngOfWidth(index + 1)));
    const values = { [what.id]: text, [severity.id]: 3 };
    return { content: { template, values, confidential: false }, photos };
  }

  return phone;
}

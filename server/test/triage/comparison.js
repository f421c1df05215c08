import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { recordQueries } from "@osr/domain/analytics";
import { startMailServer } from "../mail/smtp.js";
import { listen, outlastSignals } from "../notifications/listen.js";
import { startPlant } from "./support.js";
import { sheetXml } from "../transfer/register.js";

/*
 * Searching replies for a secret cannot find a leak by omission, by a count or by a signal. So a
 * story is played in two plants that differ only in the secret, and whoever must not learn it has to
 * get the same replies, mail and live events in both.
 */

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

// It is the same on every server, and each takes a while to write it.
let description;

/** Every GET route of the API, for each record of the story and each figure that can be opened. */
export async function addressesOf({ server, form }, given) {
  const records = { checks: [], ...given };
  const { paths } = (description ??= await server.guest.get("/openapi.json"));
  const readable = Object.keys(paths).filter((path) => paths[path].get);
  return readable.flatMap((path) => {
    const [, figures] = /^\/analytics\/(\w+)$/.exec(path) ?? [];
    if (figures === "answers")
      return (records.templates ?? [form]).map(({ id }) => `${path}?templateId=${id}`);
    if (path === "/pack") return `${path}?period=2027-03`;
    if (path === "/accidents") return `${path}?from=2027-01-01&to=2027-12-31`;
    if (recordQueries[figures])
      return recordQueries[figures].shape.figure.options.map(
        (figure) => `${path}?figure=${figure}`,
      );
    const [, resource] = /(\w+)\/\{id\}/.exec(path) ?? [];
    if (!resource) return path === "/reports" ? [path, `${path}?q=Elena`, `${path}?q=oil`] : [path];
    assert.ok(records[resource], `the story needs a record for ${path}`);
    return records[resource].map(({ id }) => path.replace("{id}", id));
  });
}

// A workbook is packed, and says when it was written.
const textOfFile = (address, bytes) =>
  address.endsWith(".xlsx") ? sheetXml(bytes) : bytes.toString("latin1");

/** What each reader gets, a line an address. */
export async function readEverything(plant, addresses, readers) {
  const lines = [];
  for (const reader of readers) {
    for (const address of addresses) {
      const { status, body } = await plant[reader].send("GET", address);
      const text = Buffer.isBuffer(body)
        ? textOfFile(address, body)
        : JSON.stringify(body, (key, value) => (key === "nextCursor" ? Boolean(value) : value));
      lines.push(`${reader} ${address} ${status} ${text}`);
    }
  }
  return lines;
}

/** Gives a function that returns what has been sent to the readers, unasked, since its last call. */
export async function watchDeliveries(t, plant, mail, readers) {
  const { server } = plant;
  const events = new Set();
  const lines = await Promise.all(readers.map((reader) => listen(t, server, plant[reader])));
  lines.forEach(({ socket }, index) =>
    socket.onAny((...event) => events.add(`${readers[index]} live ${JSON.stringify(event)}`)),
  );
  let scene = 0;
  return async () => {
    await server.runJobs();
    await outlastSignals(plant, lines, `scene ${scene++}`);
    const mails = mail.inbox
      .splice(0)
      .filter(({ to }) => readers.some((reader) => plant[reader].email === to))
      .map(({ to, subject, text }) => `${to} mail ${subject} ${text.replaceAll(server.url, "")}`);
    const delivered = [...events, ...mails].sort();
    events.clear();
    return delivered;
  };
}

/** Each server has its own port and signs its own links. A calendar file folds its long lines. */
const withoutServer = ({ server }, line) =>
  line
    .replaceAll("\r\n ", "")
    .replaceAll(server.url, "")
    .replace(/(\/digest\/[\w-]+)\/[\w-]+/, "$1");

/** People's ids become their names, and other ids are numbered as they first appear. */
export function withoutIds(plant, lines) {
  const people = Object.entries(plant).filter(([, value]) => value.user);
  const names = new Map(people.map(([name, { user }]) => [user.id, name]));
  const nameOf = (id) => names.get(id) ?? names.set(id, `id${names.size}`).get(id);
  return lines.map((line) => withoutServer(plant, line).replace(UUID, nameOf));
}

/**
 * All that reaches `readers`, as lines, while `play(plant, { endScene, look })` runs in a new plant.
 * `look(records)` reads every route for the lists in `records`, such as `reports`. Signals of one
 * kind count once in a scene, so give each secret step a scene of its own with `endScene()`.
 * `prepare(plant)` runs before the readers connect.
 */
export async function observe(t, readers, play, prepare) {
  const mail = await startMailServer(t);
  const plant = await startPlant(t, { smtpUrl: mail.url, mailFrom: "safety@north.example" });
  await prepare?.(plant);
  const takeDeliveries = await watchDeliveries(t, plant, mail, readers);
  await takeDeliveries();
  const seen = [];
  const endScene = async () => void seen.push(...(await takeDeliveries()));
  async function look(records, { by = readers, only = /./ } = {}) {
    const addresses = (await addressesOf(plant, records)).filter((address) => only.test(address));
    seen.push(...(await readEverything(plant, addresses, by)));
  }
  await play(plant, { endScene, look });
  return withoutIds(plant, seen);
}

/** Observes `play(plant, scenes, secret)` in a plant with the secret and in one without. */
export const compare = (t, readers, play, prepare) =>
  Promise.all(
    [true, false].map((secret) =>
      observe(t, readers, (plant, scenes) => play(plant, scenes, secret), prepare),
    ),
  );

/** The records for `look`: those `given`, and an id that names nothing for the other routes. */
export const recordsOf = ({ form, warehouse }, given) => {
  const none = () => [{ id: randomUUID() }];
  const empty = { actions: none(), photos: none(), courses: none(), board: none(), imports: [] };
  return { ...empty, templates: [form], areas: [warehouse], ...given };
};

/** Requires two observations to be the same, and the first to hold a line for each of `expected`. */
export function assertSame([lines, others], expected) {
  lines.forEach((line, index) => assert.equal(line, others[index]));
  assert.equal(lines.length, others.length);
  for (const pattern of expected) {
    assert.ok(
      lines.some((line) => pattern.test(line)),
      `${pattern} was really seen`,
    );
  }
}

import assert from "node:assert/strict";
import { test } from "node:test";
import { outdates, resourceOf, stampOf } from "@osr/domain/live";
import { roomsOfUser } from "../../src/live/signals.js";
import { TABLE } from "../core/access-table.js";
import { createScene, prepareCall } from "../core/scene.js";
import { onSqlite, startServer } from "../support/server.js";

/*
 * Every write of the access table is made while several people have every GET of that table open.
 * Whatever then reads differently for someone must be covered by a signal that reached them.
 * Which signals a write sends does not depend on the kind of database.
 */

const WATCHERS = ["admin", "supervisor", "otherSupervisor", "author", "owner"];
// Files are fetched when asked for, a photo never changes, and the starters are part of the program.
const NOT_ON_SCREEN = /^GET \/(exports|photos|templates\/starters)/;
const READS = TABLE.filter(([route]) => route.startsWith("GET") && !NOT_ON_SCREEN.test(route));

const by = (name) => ({ ok: [name] });
/** Writes that reach further than the table's example of the same route. */
const FAR_REACHING = [
  ["PATCH /areas/{id}", by("admin"), "warehouseId", { name: "Store" }],
  ["PATCH /me", by("author"), null, { displayName: "Elena Renamed" }],
  ["PATCH /org", by("admin"), null, { timezone: "Pacific/Auckland", emergencyPhone: "123" }],
  ["PUT /response-times", by("admin"), null, { hours: { 3: 1 } }],
  ["PATCH /reports/{id}", by("admin"), "planned", (scene) => ({ areaId: scene.workshop.id })],
  ["PATCH /reports/{id}", by("admin"), "planned", { category: "training_need", severity: 5 }],
  ["PATCH /users/{id}", by("admin"), "supervisorId", { role: "manager" }],
  ["PATCH /users/{id}", by("admin"), "supervisorId", { role: "supervisor" }],
  ["PATCH /users/{id}", by("admin"), "ownerId", { active: false }],
  ["PATCH /users/{id}", by("admin"), "ownerId", { active: true }],
];
const WRITES = [...FAR_REACHING, ...TABLE.filter(([route]) => !route.startsWith("GET"))];

/** A scene in which a record's screen shows the newest record of its kind. */
async function createWatchedScene(server) {
  const scene = await createScene(server);
  const { warehouse, supervisor, people } = scene;
  Object.assign(scene.make, {
    warehouseId: () => warehouse.id,
    supervisorId: () => supervisor.user.id,
    ownerId: () => people.owner.user.id,
  });
  const tables = (await server.ctx.db.introspection.getTables()).map(({ name }) => name);
  const shown = {};
  for (const [, , record] of READS.filter((row) => row[2])) {
    const first = await scene.make[record]();
    const newest = server.ctx.db.selectFrom(`${record}s`).select("id").orderBy("id", "desc");
    shown[record] = async () =>
      tables.includes(`${record}s`) ? (await newest.limit(1).executeTakeFirst()).id : first;
  }
  await scene.make.reminder();
  return { scene, onScreen: { ...scene, make: shown } };
}

/** Opens every screen that a person may open. Each can say later whether it has gone out of date. */
function openScreens(onScreen, name) {
  const rows = READS.filter(([, { ok, hidden = [] }]) => [...ok, ...hidden].includes(name));
  return Promise.all(
    rows.map(async (row) => {
      const send = await prepareCall(onScreen, name, row);
      const read = async () => JSON.stringify((await send()).body);
      const before = await read();
      return { path: row[0].split(" ")[1], hasChanged: async () => (await read()) !== before };
    }),
  );
}

async function changedAmong(screens) {
  const changed = await Promise.all(screens.map((screen) => screen.hasChanged()));
  return screens.filter((screen, at) => changed[at]).map(({ path }) => path);
}

/** Gives a function that says, of all that was signalled since, what reached a user. */
function recordSignals(t, { events }) {
  const sent = [];
  const dropped = [];
  const onSignal = (rooms, resources) => sent.push({ rooms, resources });
  const onDrop = (userId) => dropped.push(userId);
  events.on("liveSignal", onSignal).on("userChanged", onDrop);
  t.after(() => events.off("liveSignal", onSignal).off("userChanged", onDrop));
  return (user) => ({
    dropped: dropped.includes(user.id),
    heard: sent
      .filter(({ rooms }) => roomsOfUser(user).some((room) => rooms.includes(room)))
      .flatMap(({ resources }) => resources),
  });
}

async function watch(onScreen, name) {
  const readMe = async () => (await onScreen.people[name].send("GET", "/me")).body;
  const me = await readMe();
  if (!me.user) return null;
  const screens = await openScreens(onScreen, name);
  return async (reached) => {
    const { heard, dropped } = reached(me.user);
    const reloadsAll = dropped || (heard.includes("me") && stampOf(me) !== stampOf(await readMe()));
    const reloads = ({ path }) =>
      reloadsAll || heard.some((signal) => outdates(signal, resourceOf(path)));
    const stale = await changedAmong(screens.filter((screen) => !reloads(screen)));
    return { name, heard, stale, seesChange: async () => (await changedAmong(screens)).length > 0 };
  };
}

test(
  "after every write in the API, each open screen that shows its result catches up",
  onSqlite,
  async (t) => {
    const server = await startServer(t, { at: "2026-03-05T15:00:00Z", rateLimit: false });
    const { scene, onScreen } = await createWatchedScene(server);

    for (const row of WRITES) {
      const [route, { ok, hidden = [] }] = row;
      await t.test(route, async (step) => {
        const send = await prepareCall(scene, ok[0], row);
        const watchers = await Promise.all(WATCHERS.map((name) => watch(onScreen, name)));
        const reached = recordSignals(step, server.ctx);
        assert.ok((await send()).status < 300);
        const seen = await Promise.all(watchers.filter(Boolean).map((look) => look(reached)));

        const stale = seen.flatMap(({ name, stale }) => stale.map((read) => `${name}: ${read}`));
        assert.deepEqual(stale, [], "these changed with no signal; see server/src/live/signals.js");
        for (const { name, heard, seesChange } of seen) {
          const toldOfHidden = hidden.includes(name) && heard.length > 0;
          if (toldOfHidden)
            assert.ok(await seesChange(), `${name} hears ${heard} and sees nothing`);
        }
        assert.deepEqual(reached(scene.people.foreignAdmin.user).heard, []);
        if (FAR_REACHING.includes(row)) assert.ok(await seen[0].seesChange(), "the write shows");
      });
    }
  },
);

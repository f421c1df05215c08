import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addPoster, enterAsGuest } from "./support.js";

const times = (count, work) => Promise.all(Array.from({ length: count }, work));

async function start(t) {
  const server = await startServer(t, { at: "2026-03-05T15:20:00Z" });
  const plant = await createPlant(server);
  const send = (guest) => guest.send("POST", "/reports", plant.submission());
  return { server, plant, send, key: await addPoster(plant) };
}

const accepted = (replies) => replies.filter(({ status }) => status < 300).length;

test("a crew behind one router all report, although one phone floods the same poster", async (t) => {
  const { server, key, send } = await start(t);
  const flooder = await enterAsGuest(server, key);
  assert.equal(accepted(await times(25, () => send(flooder))), 20);
  const { status, headers } = await send(flooder);
  assert.deepEqual([status, headers.get("retry-after")], [429, "2400"]);

  const crew = await times(60, async () => send(await enterAsGuest(server, key)));
  assert.equal(accepted(crew), 60);
  server.clock.advance(HOUR);
  assert.equal((await send(flooder)).status, 201);
});

test("a flood of new guests stops at its poster, and at nothing else", async (t) => {
  const { server, plant, key, send } = await start(t);
  const guests = await times(300, () => enterAsGuest(server, key));
  assert.equal((await server.guest.send("POST", "/auth/guest", { key })).status, 429);
  assert.equal(accepted(await Promise.all(guests.slice(0, 210).map(send))), 200);

  const elsewhere = await enterAsGuest(server, await addPoster(plant));
  assert.equal(accepted([await send(elsewhere), await send(plant.employee)]), 2);
});

test("a poster causes little urgent mail, while each danger is still notified", async (t) => {
  const { server, plant, key } = await start(t);
  // Jobs are not running, so the mail stays in the outbox.
  server.ctx.config.smtpUrl = "smtp://127.0.0.1:1";
  const { supervisor } = plant;
  const outbox = server.ctx.db.selectFrom("outbox").select("id");
  const mailed = async () =>
    (await outbox.where("userId", "=", supervisor.user.id).execute()).length;
  await times(8, async () => plant.report(await enterAsGuest(server, key), { danger: true }));
  assert.equal(await mailed(), 5);
  const { items } = await supervisor.get("/notifications");
  assert.equal(items.filter(({ kind }) => kind === "urgent_report").length, 8);

  await plant.report(plant.employee, { danger: true });
  await plant.report(await enterAsGuest(server, await addPoster(plant)), { danger: true });
  assert.equal(await mailed(), 7);
});

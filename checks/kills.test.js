import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../server/test/support/plant.js";
import { eventually, lastingDatabase, spawnServer } from "../server/test/support/process.js";
import { createClient } from "../server/test/support/server.js";
import { assertStoredOnce } from "./support/stored.js";

const KILLS = 50;
const SENDERS = 16;

test(`after ${KILLS} kills under load every acknowledged report is there, once and whole`, async (t) => {
  const place = await lastingDatabase(t);
  const start = () => spawnServer(t, ["serve", "--rate-limit", "off"], place);
  let server = await start();
  const plant = await createPlant(server);
  const acknowledged = [];
  const unanswered = [];
  let made = 0;
  let cutOff = 0;

  /** Sends as a phone does: what got no answer goes again, under the same clientId. */
  async function sendUntilDead(client) {
    for (;;) {
      const submission = unanswered.pop() ?? plant.submission({ text: `Leak ${(made += 1)}` });
      const reply = await client.send("POST", "/reports", submission).catch(() => null);
      if (!reply) return (cutOff += 1) && unanswered.push(submission);
      assert.ok(reply.status < 300, JSON.stringify(reply.body));
      acknowledged.push(submission);
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    const client = createClient(server.url, plant.employee.token);
    const senders = Promise.all(Array.from({ length: SENDERS }, () => sendUntilDead(client)));
    const enough = acknowledged.length + 1 + ((kill * 37) % 150);
    await Promise.race([senders, eventually(() => acknowledged.length >= enough)]);
    await server.stop("SIGKILL");
    await senders;
    server = await start();
  }

  await assertStoredOnce(place.database, acknowledged);
  const client = createClient(server.url, plant.employee.token);
  for (const submission of unanswered) await client.post("/reports", submission);
  assert.equal(await assertStoredOnce(place.database, [...acknowledged, ...unanswered]), made);
  const manager = createClient(server.url, plant.manager.token);
  assert.equal((await manager.get("/reports/counts")).submitted, made);
  assert.equal((await manager.get("/analytics")).total, made);
  t.diagnostic(`${made} reports, ${cutOff} requests cut off`);
});

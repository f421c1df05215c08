import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import test from "node:test";
import { DAY } from "../../src/time.js";
import { startMailServer } from "../mail/smtp.js";
import { MONDAY } from "../reminders/friday.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const gapsOf = async ({ admin }) =>
  (await admin.get("/urgent-reach")).areas.map(({ name, reaches }) => `${name}: ${reaches}`);

test("with no mail server, only a phone that has lately woken by itself counts", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const plant = await createPlant(server);
  const nobody = ["Warehouse: nobody", "Workshop: nobody"];
  const device = `/me/devices/${randomUUID()}`;
  await plant.supervisor.put(device);
  assert.deepEqual(await gapsOf(plant), nobody);

  await plant.supervisor.put(`${device}?background=true`);
  assert.deepEqual(await gapsOf(plant), ["Warehouse: phones", "Workshop: nobody"]);
  await plant.supervisor.patch("/me", { pushEnabled: false });
  assert.deepEqual(await gapsOf(plant), nobody);
  await plant.supervisor.patch("/me", { pushEnabled: true });
  server.clock.advance(2 * DAY);
  assert.deepEqual(await gapsOf(plant), nobody);
});

test("an area is named once mail stops reaching those in charge of it", async (t) => {
  const mail = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: mail.url, at: MONDAY, logger: false });
  const plant = await createPlant(server);
  await server.runJobs();
  assert.deepEqual(await gapsOf(plant), []);

  async function refuseMailTo(...people) {
    for (const { email } of people) mail.refusals.set(email, "550 5.1.1 User unknown");
    await plant.report(plant.employee, { danger: true });
    await server.runJobs();
  }
  await refuseMailTo(plant.supervisor);
  assert.deepEqual(await gapsOf(plant), ["Warehouse: managers"]);
  await refuseMailTo(plant.manager, plant.admin);
  assert.deepEqual(await gapsOf(plant), ["Warehouse: nobody"]);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { createDice } from "../server/src/demo/dice.js";
import { addChecklist } from "../server/test/checklists/support.js";
import { march } from "../server/test/reminders/friday.js";
import { createPlant } from "../server/test/support/plant.js";
import { startServer } from "../server/test/support/server.js";

const PEOPLE = 400;
const DAYS = 30;
const AT_ONCE = 50;
const FAULTS = [{ brakes: false }, { oil: "Low" }, { pressure: "80" }];

test("a month of 400 daily checks, 2% failing, leaves only the failures in the Inbox", async (t) => {
  const server = await startServer(t, { at: march(1, "04:00"), rateLimit: false });
  const plant = await createPlant(server);
  const { admin, manager } = plant;
  const { form, check } = await addChecklist(plant);
  const areas = [];
  while (areas.length < 8) areas.push(await admin.post("/areas", { name: `Line ${areas.length}` }));
  const people = [];
  while (people.length < PEOPLE) {
    const area = areas[people.length % areas.length];
    people.push(await plant.invite(`driver${people.length}`, "employee", [area]));
  }
  const areaIds = areas.map(({ id }) => id);
  await manager.post("/schedules", { templateId: form.id, areaIds, rule: "daily", hourLocal: 9 });

  const dice = createDice(18);
  const reportOfFault = new Map();
  let failed = 0;
  async function doCheck(person) {
    const fault = dice.chance(0.02) && dice.pick(FAULTS);
    const { passed, reportId } = await check(person, fault || {});
    assert.equal(passed, !fault);
    if (passed) return;
    failed += 1;
    const key = person.user.areaIds + JSON.stringify(fault);
    assert.equal(reportId, reportOfFault.get(key) ?? reportId);
    reportOfFault.set(key, reportId);
  }
  for (let day = 1; day <= DAYS + 1; day++) {
    server.clock.set(march(day, "09:30"));
    await server.runJobs();
    for (let start = 0; day <= DAYS && start < PEOPLE; start += AT_ONCE) {
      await Promise.all(people.slice(start, start + AT_ONCE).map(doCheck));
    }
  }

  assert.ok(failed > 180 && failed < 300, `${failed} failed`);
  const inbox = (await manager.get("/reports?inbox=true&limit=100")).items;
  assert.deepEqual(inbox.map(({ id }) => id).sort(), [...reportOfFault.values()].sort());
  assert.equal((await manager.get("/analytics")).total, inbox.length);
  const { total, passed, due, done } = await manager.get("/analytics/checks");
  const all = PEOPLE * DAYS;
  assert.deepEqual([total, passed, due, done], [all, all - failed, all, all]);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { submission } from "@osr/domain/reports";
import { newUserRow } from "../server/src/accounts/users.js";
import { insertRows } from "../server/src/db/insert.js";
import { createDice } from "../server/src/demo/dice.js";
import { createSubmitCheck } from "../server/src/intake/checks.js";
import { addChecklist } from "../server/test/checklists/support.js";
import { march } from "../server/test/reminders/friday.js";
import { createPlant } from "../server/test/support/plant.js";
import { startServer } from "../server/test/support/server.js";

const PEOPLE = 400;
const DAYS = 30;
const AT_ONCE = 50;
const FAULTS = [{ brakes: false }, { oil: "Low" }, { pressure: "80" }];

async function hireDrivers({ db, now }, org, areas) {
  const rows = Array.from({ length: PEOPLE }, (_, place) => {
    const areaIds = [areas[place % areas.length].id];
    const driver = { email: `driver${place}@north.example`, role: "employee", areaIds };
    return { ...newUserRow(org.id, now(), driver), joinedAt: now() };
  });
  await insertRows(db, "users", rows);
  return db.selectFrom("users").selectAll().where("email", "like", "driver%").execute();
}

// The checks go straight to what the route calls, since 12,000 requests would take most of the time.
test("a month of 400 daily checks, 2% failing, leaves only the failures in the Inbox", async (t) => {
  const server = await startServer(t, { at: march(1, "04:00") });
  const plant = await createPlant(server);
  const { admin, manager } = plant;
  const { form, body } = await addChecklist(plant);
  const areas = [];
  while (areas.length < 8) areas.push(await admin.post("/areas", { name: `Line ${areas.length}` }));
  const people = await hireDrivers(server.ctx, plant.org, areas);
  const submitCheck = createSubmitCheck(server.ctx);
  const areaIds = areas.map(({ id }) => id);
  await manager.post("/schedules", { templateId: form.id, areaIds, rule: "daily", hourLocal: 9 });

  const dice = createDice(18);
  const reportOfFault = new Map();
  let failed = 0;
  async function doCheck(person) {
    const fault = dice.chance(0.02) && dice.pick(FAULTS);
    const { receipt } = await submitCheck(person, submission.parse(body(fault || {})));
    const { passed, reportId } = receipt;
    assert.equal(passed, !fault);
    if (passed) return;
    failed += 1;
    const key = person.areaIds + JSON.stringify(fault);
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

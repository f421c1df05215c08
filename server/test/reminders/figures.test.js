import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { startServer } from "../support/server.js";
import { march, MONDAY, withFridayCheck } from "./friday.js";

/** Everyone is reminded on Fridays. Warehouse has six people, Workshop two and Lab one. */
async function startPlant(t) {
  const server = await startServer(t, { at: MONDAY, rateLimit: false });
  const plant = await withFridayCheck(server);
  const { admin, manager, warehouse, schedule, invite } = plant;
  const lab = await admin.post("/areas", { name: "Lab" });
  const workers = [plant.employee, plant.colleague, plant.supervisor];
  for (const name of ["ana", "bea", "ciro"])
    workers.push(await invite(name, "employee", [warehouse]));
  workers.push(plant.otherEmployee, await invite("chemist", "employee", [lab]));
  await manager.patch(`/schedules/${schedule.id}`, { areaIds: [] });

  async function runAt(time) {
    server.clock.set(time);
    await server.runJobs();
  }
  async function nothingToReport(person) {
    const [reminder] = (await person.get("/reminders")).items;
    await person.post(`/reminders/${reminder.id}/nothing-to-report`);
  }
  /** Every reminder figure that an admin can ask for, leaving out those that count nobody. */
  async function figures() {
    const { participation } = await admin.get("/analytics");
    const shown = participation.map(({ name, reminders }) => [name, reminders.count, reminders.of]);
    for (const area of [{ name: "All" }, ...(await admin.get("/areas")).items]) {
      const key = area.id ? `&key=${area.id}` : "";
      const { items } = await admin.get(`/analytics/reminders?figure=answered${key}`);
      shown.push(
        ...items.map(({ dueAt, answered, due }) => [`${area.name} ${dueAt}`, answered, due]),
      );
    }
    return shown.filter(([, , due]) => due > 0).map((row) => row.join(" "));
  }
  return { ...plant, server, lab, workers, runAt, nothingToReport, figures };
}

const warehouseOnly = (share) =>
  ["Warehouse", `All ${march(5)}`, `Warehouse ${march(5)}`].map((name) => `${name} ${share}`);

test("no reminder figure differs by who sent a hidden report, also after regrouping", async (t) => {
  async function seenWhen(authorPlace, silentPlace, twoSchedules) {
    const { admin, workers, runAt, figures, ...plant } = await startPlant(t);
    if (twoSchedules) await admin.post("/schedules", { ...plant.fridays, hourLocal: 10 });
    const seen = [];
    await runAt(march(5, "10:00"));
    for (const [place, worker] of workers.entries()) {
      if (place === authorPlace) await plant.check(worker, { confidential: true });
      else if (place !== silentPlace) await plant.nothingToReport(worker);
      seen.push(await figures());
    }
    await runAt(march(12, "10:00"));
    seen.push(await figures());
    for (const { user } of workers) {
      const own = await admin.post("/areas", { name: user.displayName });
      await admin.patch(`/users/${user.id}`, { areaIds: [own.id] });
    }
    seen.push(await figures());
    await plant.server.close();
    return seen;
  }
  const place = fc.integer({ min: 0, max: 7 });
  const sameAsWithoutReport = async (author, silent, twoSchedules) => {
    fc.pre(author !== silent);
    const seen = await seenWhen(author, silent, twoSchedules);
    assert.deepEqual(seen, await seenWhen(null, silent, twoSchedules));
    const final = warehouseOnly(silent < 6 ? "5 6" : "6 6");
    assert.deepEqual(seen, [...Array(8).fill([]), final, final]);
  };
  await fc.assert(fc.asyncProperty(place, place, fc.boolean(), sameAsWithoutReport), {
    examples: [
      [7, 0, false],
      [1, 7, true],
    ],
    seed: 1,
    numRuns: 3,
    endOnFailure: true,
    includeErrorInReport: true,
  });
});

test("groups are those of the due time, and a figure never moves once it is shown", async (t) => {
  const { admin, lab, workers, runAt, check, nothingToReport, figures } = await startPlant(t);
  await runAt(march(5));
  await nothingToReport(workers[0]);
  await admin.patch(`/users/${workers[0].user.id}`, { areaIds: [lab.id] });
  await admin.patch(`/users/${workers[3].user.id}`, { active: false });
  await runAt(march(12));
  assert.deepEqual(await figures(), warehouseOnly("1 6"));
  await check(workers[1], { confidential: true, submittedAt: march(6), sentAt: march(12) });
  await runAt(march(19));
  assert.deepEqual(await figures(), warehouseOnly("1 6"));
});

test("a group is not filled up by people of another group, or by those who never signed in", async (t) => {
  const { admin, lab, warehouse, workshop, workers, runAt, figures } = await startPlant(t);
  for (const { user } of workers.slice(0, 5)) {
    await admin.patch(`/users/${user.id}`, { areaIds: [warehouse.id, lab.id] });
  }
  const emails = ["a", "b", "c"].map((name) => `${name}@north.example`);
  await admin.post("/users/invitations", { emails, areaIds: [workshop.id] });
  await runAt(march(5));
  await runAt(march(12));
  assert.deepEqual(await figures(), warehouseOnly("0 6"));
});

test("pausing a schedule gives no look at the answers so far", async (t) => {
  const { manager, schedule, workers, runAt, check, figures } = await startPlant(t);
  await runAt(march(5));
  await check(workers[0], { confidential: true });
  for (const active of [false, true]) await manager.patch(`/schedules/${schedule.id}`, { active });
  await runAt(march(12));
  assert.deepEqual(await figures(), []);
});

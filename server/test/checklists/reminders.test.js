import assert from "node:assert/strict";
import { test } from "node:test";
import { dueOnHome, march } from "../reminders/friday.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addChecklist } from "./support.js";

/** Warehouse has six people and Workshop two, and today's check fell due an hour ago. */
async function setUp(t) {
  const server = await startServer(t, { at: march(1, "04:00") });
  const plant = await createPlant(server);
  const checklist = await addChecklist(plant);
  const crew = [plant.employee, plant.colleague, plant.supervisor];
  for (const name of ["a", "b", "c"])
    crew.push(await plant.invite(name, "employee", [plant.warehouse]));
  const daily = { templateId: checklist.form.id, rule: "daily", hourLocal: 9 };
  await plant.manager.post("/schedules", daily);
  async function reach(time) {
    server.clock.set(time);
    await server.runJobs();
  }
  await reach(march(1, "10:00"));
  async function answer(person, how) {
    const [{ id }] = (await person.get("/reminders")).items;
    return (await person.send("POST", `/reminders/${id}/${how}`)).status;
  }
  return { ...plant, ...checklist, crew, reach, answer };
}

test("a check or a day off answers the reminder, and a one-tap skip does not", async (t) => {
  const { crew, otherEmployee, manager, check, answer, reach } = await setUp(t);
  assert.equal(await answer(crew[0], "nothing-to-report"), 409);
  assert.deepEqual(await dueOnHome(crew[0]), [march(1)]);
  await check(crew[0]);
  await check(crew[1], { brakes: false });
  assert.equal(await answer(crew[2], "off"), 204);
  for (const person of crew.slice(0, 3)) assert.deepEqual(await dueOnHome(person), []);
  await check(otherEmployee);

  await reach(march(2, "10:00"));
  const { due, done, byArea } = await manager.get("/analytics/checks");
  assert.deepEqual([due, done], [5, 2]);
  assert.deepEqual(
    byArea.map((area) => [area.name, area.total, area.due]),
    [
      ["Warehouse", 2, 5],
      ["Workshop", 1, 0],
    ],
  );
});

test("a hidden report on a checklist clears Home and moves no figure about people", async (t) => {
  const { crew, manager, check, body, reach } = await setUp(t);
  for (const person of crew.slice(1)) await check(person);
  await crew[0].post("/reports", body({ brakes: false }, { confidential: true }));
  assert.deepEqual(await dueOnHome(crew[0]), []);
  await reach(march(2, "10:00"));
  const { due, done } = await manager.get("/analytics/checks");
  assert.deepEqual([due, done], [6, 5]);
  const [warehouse] = (await manager.get("/analytics")).participation;
  assert.deepEqual(warehouse.reminders, { count: 5, of: 6 });
});

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { addTrainingForm, kindsOf, openPlant, TODAY } from "./support.js";

test("training", async (t) => {
  const plant = await openPlant(t);
  const { manager, supervisor, otherSupervisor, employee, colleague, otherEmployee } = plant;
  const ask = await addTrainingForm(plant);
  const plan = (reports, given, by = supervisor) =>
    by.post("/training/courses", {
      title: "Forklift basics",
      date: "2027-03-17",
      ownerId: by.user.id,
      reportIds: reports.map((report) => report.id),
      ...given,
    });
  const edit = (course, body, by = supervisor) => by.patch(`/training/courses/${course.id}`, body);
  const needs = async (person) =>
    (await person.get("/training/needs")).items.map(({ topic, count }) => [topic, count]);

  const named = await ask(employee, "forklift");
  const hidden = await ask(colleague, "forklift", {
    confidential: true,
    areaId: plant.warehouse.id,
  });
  const elsewhere = await ask(otherEmployee, "forklift");
  const typed = [await ask(employee, "Izaje de Grúas"), await ask(colleague, "izaje de gruas")];
  await plant.newReport();

  await t.test("needs are grouped by topic within the planner's scope", async () => {
    assert.deepEqual(await needs(manager), [
      ["forklift", 3],
      ["izaje de gruas", 2],
    ]);
    assert.deepEqual(await needs(otherSupervisor), [["forklift", 1]]);
    const { items } = await supervisor.get("/training/requests?topic=forklift");
    const authors = items.map((item) => item.author.displayName);
    assert.deepEqual(authors.sort(), ["Elena Employee", "Name hidden"]);
    assert.equal((await employee.send("GET", "/training/needs")).status, 403);
  });

  await t.test("a course that reaches outside that scope plans nothing", async () => {
    await assert.rejects(plan([named, elsewhere]), /404/);
    assert.equal((await plant.reload(named)).status, "submitted");
    assert.deepEqual((await manager.get("/training/courses")).items, []);
  });

  await t.test("one course answers many reports, each by the usual rules", async () => {
    const clientId = randomUUID();
    const given = { clientId, ownerId: otherEmployee.user.id };
    const course = await plan([named, hidden], given);
    assert.equal((await plan([named, hidden], given)).id, course.id);
    assert.equal(course.actions.length, 2);
    assert.deepEqual(await needs(supervisor), [["izaje de gruas", 2]]);
    assert.deepEqual(await kindsOf(otherEmployee), ["assignment"]);
    assert.doesNotMatch(JSON.stringify(course), new RegExp(`Carlos|${colleague.user.id}`));
    assert.deepEqual(course.requesters, [{ id: employee.user.id, displayName: "Elena Employee" }]);

    const path = `/training/courses/${course.id}`;
    assert.deepEqual((await otherEmployee.get(path)).requesters, []);
    for (const outsider of [employee, otherSupervisor]) {
      assert.equal((await outsider.send("GET", path)).status, 404);
    }
    await assert.rejects(edit(course, { date: "2027-04-01" }, otherEmployee), /403/);
    await assert.rejects(edit(course, { attendeeIds: [randomUUID()] }), /422.*attendeeIds/);

    await plant.assign(named);
    const attendeeIds = [colleague.user.id, manager.user.id];
    const held = await edit(course, { status: "done", attendeeIds }, otherEmployee);
    assert.deepEqual([held.date, held.attendeeCount], [TODAY, 2]);
    assert.equal((await plant.reload(named)).status, "action_planned");
    const resolved = await plant.reload(hidden);
    assert.equal(resolved.status, "resolved");
    assert.doesNotMatch(JSON.stringify(resolved), new RegExp(`Carlos|${colleague.user.id}`));
    await assert.rejects(edit(course, { status: "cancelled" }), /409/);
  });

  await t.test("moving or cancelling a course does the same to its actions", async () => {
    const course = await plan(typed);
    const { actions } = await edit(course, { date: "2027-03-30", reason: "Trainer is ill" });
    for (const { dueDate, firstDueDate } of actions) {
      assert.deepEqual([dueDate, firstDueDate], ["2027-03-30", "2027-03-17"]);
    }
    await edit(course, { status: "cancelled", reason: "No budget" });
    assert.equal((await plant.reload(typed[0])).actions[0].cancelReason, "No budget");
    assert.deepEqual(await needs(supervisor), [["izaje de gruas", 2]]);
  });

  await t.test(
    "a supervisor sees only their part of a wider course, and cannot end it",
    async () => {
      const course = await plan([typed[0], elsewhere], {}, manager);
      const part = await otherSupervisor.get(`/training/courses/${course.id}`);
      assert.deepEqual([part.actions.length, part.canFinish], [1, false]);
      await assert.rejects(edit(course, { status: "done" }, otherSupervisor), /403/);
    },
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { addTrainingForm, openPlant, TODAY } from "./support.js";

test("training has no dead ends", async (t) => {
  const plant = await openPlant(t);
  const { manager, supervisor, otherSupervisor, employee, colleague, otherEmployee, change } =
    plant;
  const ask = await addTrainingForm(plant);
  async function plan(owner) {
    const reports = [await ask(employee, "fire"), await ask(colleague, "fire")];
    const course = await supervisor.post("/training/courses", {
      title: "Fire drill",
      date: "2027-03-17",
      ownerId: owner.user.id,
      reportIds: reports.map(({ id }) => id),
    });
    return { ...course, reports, path: `/training/courses/${course.id}` };
  }
  const attendeeIds = [employee.user.id];

  await t.test("an employee who runs a course finds its people, until it is over", async () => {
    const { path, actions } = await plan(otherEmployee);
    await change(actions[0], { ownerId: colleague.user.id });
    assert.equal((await colleague.send("GET", `${path}/members`)).status, 403);
    const { items } = await otherEmployee.get(`${path}/members?q=elena`);
    assert.deepEqual(
      items.map(({ id }) => id),
      attendeeIds,
    );
    assert.equal((await otherEmployee.patch(path, { status: "done", attendeeIds })).status, "done");
    assert.equal((await otherEmployee.send("GET", `${path}/members`)).status, 409);
  });

  await t.test("its planner completes it after a report has moved area", async () => {
    const { path, reports } = await plan(otherEmployee);
    await manager.patch(`/reports/${reports[0].id}`, { areaId: plant.workshop.id });
    assert.equal((await otherSupervisor.get(path)).canFinish, false);
    const held = await supervisor.patch(path, { status: "done", attendeeIds });
    assert.deepEqual([held.status, held.actions.length], ["done", 1]);
    for (const report of reports) assert.equal((await plant.reload(report)).status, "resolved");
  });

  await t.test("it ends with its last action, and attendance can follow once", async () => {
    const { path, actions } = await plan(supervisor);
    await change(actions[0], { status: "done" });
    assert.equal((await supervisor.get(path)).status, "open");
    await change(actions[1], { status: "cancelled" });
    const { status, date, canAddAttendance } = await supervisor.get(path);
    assert.deepEqual([status, date, canAddAttendance], ["done", TODAY, true]);
    await assert.rejects(supervisor.patch(path, { status: "cancelled" }), /409/);
    assert.equal((await supervisor.patch(path, { status: "done", attendeeIds })).attendeeCount, 1);
    await assert.rejects(supervisor.patch(path, { attendeeIds: [] }), /409/);

    const dropped = await plan(supervisor);
    for (const action of dropped.actions) await change(action, { status: "cancelled" });
    assert.equal((await supervisor.get(dropped.path)).status, "cancelled");
  });

  await t.test("cancelling it warns of a report that would resolve", async () => {
    const { path, reports } = await plan(supervisor);
    await supervisor.post(`/reports/${reports[0].id}/spot-fix`, { title: "Gave out the leaflet" });
    assert.equal((await supervisor.get(path)).cancellingResolves, true);
    await assert.rejects(supervisor.patch(path, { status: "cancelled", mayResolve: false }), /409/);
  });

  await t.test(
    "a typed topic joins the listed one, and each request says what it asks",
    async () => {
      for (const topic of ["first_aid", "First aid", "first-aid.", "Primeros Auxilios"]) {
        await ask(employee, topic);
      }
      const { items } = await supervisor.get("/training/requests?topic=first_aid");
      assert.equal(items.length, 4);
      const { template, answers } = await plant.reload(items[0]);
      const urgency = template.questions.find(({ meaning }) => meaning === "urgency");
      assert.deepEqual(items[0].asked, [
        { kind: "choice", meaning: "urgency", label: urgency.label, value: answers.at(-1).value },
      ]);
    },
  );
});

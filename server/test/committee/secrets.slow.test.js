import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY, HOUR } from "../../src/time.js";
import { addChecklist } from "../checklists/support.js";
import { assertSame, compare, recordsOf } from "../triage/comparison.js";

/* Two plants differ in a secret, and the committee must get the same in both. */

// An employee, and a supervisor whose own area is another.
const MEMBERS = ["colleague", "otherSupervisor"];

async function seatMembers(plant) {
  for (const name of MEMBERS) {
    await plant.admin.patch(`/users/${plant[name].user.id}`, { committee: true });
  }
}

test("the committee cannot tell who wrote a named report", async (t) => {
  const play = async (plant, { endScene, look }, secret) => {
    const { employee, otherEmployee, supervisor, manager, warehouse: area } = plant;
    const author = secret ? otherEmployee : employee;
    const template = await plant.addForm("Training", "training_need");
    const disputed = await plant.report(author, { area, severity: 5, danger: true });
    await author.post(`/reports/${disputed.id}/comments`, { text: "It is worse today" });
    const action = await plant.addAction(disputed, manager);
    await manager.patch(`/actions/${action.id}`, { status: "done" });
    await plant.move(author, disputed, { to: "in_review", note: "Still leaking" });
    await endScene();

    const fixed = await plant.report(author, { area });
    await supervisor.post(`/reports/${fixed.id}/spot-fix`, { title: "Mopped it up" });
    await author.post(`/reports/${fixed.id}/confirmation`);
    const again = await plant.report(author, { area, followUpOfId: fixed.id });
    const entered = await plant.report(supervisor, { area, onBehalfOfId: author.user.id });
    await endScene();

    const { check } = await addChecklist(plant);
    const failBrakes = () => check(author, { brakes: false }, { areaId: area.id });
    const checks = [await failBrakes(), await failBrakes()];
    await endScene();

    // In one plant a single person asks twice, and in the other two people ask.
    const needs = [];
    for (const asker of [employee, author])
      needs.push(await plant.report(asker, { area, template }));
    const course = await supervisor.post("/training/courses", {
      ...{ title: "Lockout", ownerId: manager.user.id, date: "2027-03-02" },
      reportIds: [needs[1].id],
    });
    const attendeeIds = [author.user.id];
    await manager.patch(`/training/courses/${course.id}`, { status: "done", attendeeIds });
    plant.server.clock.advance(2 * DAY);
    await endScene();
    const reports = [disputed, fixed, again, entered, ...needs, { id: checks[0].reportId }];
    await look(recordsOf(plant, { reports, checks, actions: [action], courses: [course] }));
  };
  assertSame(await compare(t, MEMBERS, play, seatMembers), [
    /^colleague \/reports\/id\d+ 200 .*Name hidden.*Still leaking.*It is worse today/,
    /^colleague \/exports\/reports.csv 200 .*Name hidden/s,
    /^colleague \/training\/courses\/id\d+ 200 .*"attendeeCount":1/,
    /^otherSupervisor \/analytics 200 .*"total":7/,
    /^colleague \/pack\S+ 200 .*"reports":7/,
    /^colleague live .*"reports"/,
  ]);
});

test("the committee learns of no internal note, health report or report for management", async (t) => {
  const play = async (plant, { endScene, look }, secret) => {
    const { employee, supervisor, manager, admin } = plant;
    const health = await admin.post("/templates/starters", { starter: "health" });
    const { version } = await admin.put("/privacy-notice", {
      text: "We keep answers. ".repeat(20),
    });
    const open = await plant.report(employee);
    await endScene();
    const note = { text: "They have complained before", internal: true };
    if (secret) await supervisor.post(`/reports/${open.id}/comments`, note);
    await endScene();

    // Reports share one run of numbers, so nothing that the committee reads comes after these.
    const hidden = [{ id: randomUUID() }, { id: randomUUID() }];
    const actions = [{ id: randomUUID() }];
    if (secret) {
      hidden[0] = await plant.report(employee, { managementOnly: true, severity: 5 });
      actions[0] = await plant.addAction(hidden[0], admin, manager);
      hidden[1] = await employee.post("/reports", {
        ...{ clientId: randomUUID(), templateId: health.id, templateVersion: 1 },
        consentVersion: version,
        answers: [{ questionId: health.questions[0].id, value: true }],
      });
    }
    plant.server.clock.advance(HOUR);
    await endScene();
    await look(recordsOf(plant, { reports: [open, ...hidden], actions }));
  };
  assertSame(await compare(t, MEMBERS, play, seatMembers), [
    /^colleague \/reports\/id\d+ 200 .*Oil on the floor/,
    /^colleague \/reports\/id\d+ 404/,
    /^colleague \/analytics 200 .*"total":1/,
  ]);
});

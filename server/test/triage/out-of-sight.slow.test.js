import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { DAY, HOUR } from "../../src/time.js";
import { assertSame, compare, recordsOf } from "./comparison.js";

/*
 * One plant has something that its readers must not know of, and the other has not. Reports share
 * one run of numbers, so there the secret report's number goes to one with no area.
 */

const SUPERVISORS_AND_STAFF = ["supervisor", "otherSupervisor", "colleague", "otherEmployee"];
const create = { width: 8, height: 8, channels: 3, background: "red" };
const picture = await sharp({ create }).jpeg().toBuffer();

const fromNowhere = (plant) => plant.report(plant.admin, { text: "A blown bulb" });

async function letTimePass({ server }, endScene) {
  server.clock.advance(5 * DAY);
  await endScene();
}

/** Everything that management can do to its reports, some of it next to the supervisor's own. */
async function handleInSecret(plant, sent, { open, fixed }) {
  const { employee, manager, admin, move } = plant;
  const { urgent, need, twin, repeat } = sent;
  const path = `/reports/${urgent.id}`;
  const photo = await employee.put(`${path}/photos/${randomUUID()}`, picture);
  await manager.post(`${path}/comments`, { text: "Who told you to?" });
  await manager.post(`${path}/pass-on/request`);
  await employee.post(`${path}/pass-on/refusal`);
  await manager.patch(path, { areaId: plant.workshop.id });
  await manager.patch(path, { areaId: plant.warehouse.id });
  const done = await plant.addAction(urgent, admin, manager);
  await admin.patch(`/actions/${done.id}`, { status: "done" });
  const closed = await move(manager, urgent, { to: "closed", fixWorked: false });
  const late = await plant.addAction(closed.body.links[0], admin, manager);
  await manager.post(`/reports/${twin.id}/duplicate`, { originalId: open.id });
  await manager.post(`/reports/${repeat.id}/repeat`, { earlierId: fixed.id });
  const plan = { title: "Lockout", ownerId: admin.user.id, date: "2027-03-09" };
  const course = await manager.post("/training/courses", { ...plan, reportIds: [need.id] });
  return { actions: [late], photos: [photo], courses: [course] };
}

test("to supervisors and staff, a report for management only does not exist", async (t) => {
  const seen = await compare(t, SUPERVISORS_AND_STAFF, async (plant, scenes, secret) => {
    const { employee, colleague, supervisor, manager, warehouse } = plant;
    const { endScene, look } = scenes;
    const template = await plant.addForm("Training", "training_need");
    const schedule = { templateId: plant.form.id, rule: "daily", hourLocal: 11 };
    for (const name of ["fourth", "fifth"]) await plant.invite(name, "employee", [warehouse]);
    await manager.post("/schedules", { ...schedule, timezone: "America/Bogota" });
    const [open, fixed] = [await plant.report(colleague), await plant.report(employee)];
    await plant.resolve(fixed);
    plant.server.clock.advance(2 * HOUR);
    await endScene();

    const send = (given) =>
      secret ? plant.report(employee, { managementOnly: true, ...given }) : fromNowhere(plant);
    const sent = {
      urgent: await send({ severity: 5, danger: true }),
      need: await send({ template }),
      waitingNeed: await send({ template }),
      twin: await send(),
      repeat: await send({ followUpOfId: fixed.id }),
    };
    const parts = secret ? await handleInSecret(plant, sent, { open, fixed }) : {};
    if (!secret) await fromNowhere(plant);
    for (const { id } of (await employee.get("/reminders")).items) {
      await employee.post(`/reminders/${id}/nothing-to-report`);
    }
    await endScene();
    await plant.move(supervisor, fixed, { to: "closed", fixWorked: false });
    await endScene();
    await letTimePass(plant, endScene);
    await look(recordsOf(plant, { reports: [open, fixed, ...Object.values(sent)], ...parts }));
  });
  assertSame(seen, [
    /^supervisor \/reports\?q=oil 200 .*Oil on the floor/,
    /^supervisor \/reports\/id\d+ 404/,
    /^supervisor \/analytics 200 .*"total":3/,
    /^supervisor live .*"reports"/,
  ]);
});

test("nothing tells the supervisor who rejected a report that it got a second look", async (t) => {
  const seen = await compare(t, SUPERVISORS_AND_STAFF, async (plant, scenes, secret) => {
    const { employee, supervisor, manager, admin, move } = plant;
    const [original, duplicate] = [await plant.report(employee), await plant.report(employee)];
    const rejected = await plant.report(employee, { severity: 5, danger: true });
    await move(supervisor, rejected, { to: "rejected", note: "It is safe" });
    await supervisor.post(`/reports/${duplicate.id}/duplicate`, { originalId: original.id });
    await scenes.endScene();

    const ask = ({ id }) =>
      secret ? employee.post(`/reports/${id}/appeal`, { note: "Look again" }) : fromNowhere(plant);
    const [takenUp, upheld] = [await ask(rejected), await ask(duplicate)];
    const action = await plant.addAction(takenUp, admin, manager);
    await move(manager, upheld, { to: "rejected", note: "It is the same" });
    await letTimePass(plant, scenes.endScene);
    const reports = [original, duplicate, rejected, takenUp, upheld];
    await scenes.look(recordsOf(plant, { reports, actions: [action] }));
  });
  assertSame(seen, [/^supervisor \/reports\/id\d+ 200 .*It is safe/, /^supervisor@\S+ mail /]);
});

for (const author of ["employee", "supervisor", "manager"]) {
  test(`an internal note never reaches the ${author} who wrote the report`, async (t) => {
    const readers = [author, "otherSupervisor", "colleague"];
    const seen = await compare(t, readers, async (plant, { endScene, look }, secret) => {
      const report = await plant.report(plant[author], { area: plant.warehouse });
      const action = await plant.addAction(await plant.report(plant.colleague));
      await endScene();
      const note = { text: "They have complained before", internal: true };
      if (secret) await plant.admin.post(`/reports/${report.id}/comments`, note);
      await endScene();
      plant.server.clock.advance(HOUR);
      await plant.admin.post(`/reports/${report.id}/comments`, { text: "We are on it" });
      await letTimePass(plant, endScene);
      await look(recordsOf(plant, { reports: [report], actions: [action] }));
    });
    assertSame(seen, [new RegExp(`^${author} /reports/id\\d+ 200 .*We are on it`)]);
  });
}

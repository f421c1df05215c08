import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { findLosses, findStaleDerived } from "../../src/integrity/verify.js";
import { DAY, HOUR } from "../../src/time.js";
import { hireWorker } from "../accounts/helpers.js";
import { startMailServer } from "../mail/smtp.js";
import {
  addressesOf,
  assertSame,
  observe,
  readEverything,
  watchDeliveries,
  withoutIds,
} from "./comparison.js";
import { startPlant } from "./support.js";

/* The plants that are compared differ only in who wrote the confidential reports. */

const READERS = ["admin", "manager", "supervisor", "otherSupervisor", "otherEmployee"];

async function playStory(plant, author, endScene) {
  const { server, admin, supervisor, manager, otherEmployee, warehouse, move } = plant;
  const later = async (time) => {
    server.clock.advance(time);
    await server.runJobs();
  };
  const send = (given) => plant.report(author, { confidential: true, area: warehouse, ...given });
  const schedule = {
    templateId: plant.form.id,
    rule: "daily",
    hourLocal: 11,
    timezone: "America/Bogota",
  };
  // With these two, Warehouse is large enough to have reminder figures.
  for (const name of ["fourth", "fifth"])
    plant[name] = await plant.invite(name, "employee", [warehouse]);
  await manager.post("/schedules", schedule);
  await later(2 * HOUR);

  const report = await send({ severity: 5, danger: true });
  const path = `/reports/${report.id}`;
  for (const person of [plant.employee, plant.colleague, supervisor, plant.fourth, otherEmployee]) {
    const { items } = await person.get("/reminders");
    for (const { id } of items) await person.post(`/reminders/${id}/nothing-to-report`);
  }
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .withExif({ IFD0: { Artist: author.user.displayName } })
    .jpeg()
    .toBuffer();
  const photo = await author.put(`${path}/photos/${randomUUID()}`, picture);
  const posting = { reportId: report.id, title: "Oil leak", beforePhotoId: photo.id };
  const entry = await supervisor.post("/board", posting);
  await author.put(`/board/${entry.id}/me-too`);
  await author.put(`${path}/board/agreement`, { agree: true, photoIds: [photo.id] });
  await author.post(`${path}/comments`, { text: "It is getting worse", clientId: randomUUID() });
  await endScene();
  await later(HOUR);
  await supervisor.post(`${path}/comments`, { text: "On my way", asHandler: true });
  await supervisor.patch(path, { severity: 4 });

  async function fix() {
    const action = await plant.addAction(report, otherEmployee);
    await otherEmployee.patch(`/actions/${action.id}`, { status: "done" });
    return action;
  }
  await fix();
  await move(author, report, { to: "in_review", note: "Still leaking" });
  const action = await fix();
  await author.post(`${path}/confirmation`);
  const [reopened] = (await move(supervisor, report, { to: "closed", fixWorked: false })).body
    .links;

  const again = await send({ followUpOfId: report.id });
  await supervisor.post(`/reports/${again.id}/duplicate`, { originalId: reopened.id });
  const unrouted = await send({ area: undefined, danger: true });
  const template = await plant.addForm("Training", "training_need");
  const [need, waitingNeed] = [await send({ template }), await send({ template })];
  const course = await supervisor.post("/training/courses", {
    title: "Spill response",
    ownerId: admin.user.id,
    date: "2027-03-09",
    reportIds: [need.id],
  });
  const refused = await send();
  await move(supervisor, refused, { to: "rejected", note: "Not a hazard" });
  const secondLook = await author.post(`/reports/${refused.id}/appeal`, { note: "It is one" });
  await manager.post(`/reports/${secondLook.id}/comments`, { text: "I agree", internal: true });
  const passed = await send({ managementOnly: true });
  await manager.post(`/reports/${passed.id}/pass-on/request`);
  await author.post(`/reports/${passed.id}/pass-on/agreement`);
  const awaitingAuthor = await send();
  await plant.resolve(awaitingAuthor);
  await later(4 * DAY);
  await endScene();
  const reports = [report, reopened, again, unrouted, need, waitingNeed, awaitingAuthor];
  reports.push(refused, secondLook, passed);
  return {
    reports,
    actions: [action],
    photos: [photo],
    courses: [course],
    board: [entry],
    templates: [template],
    areas: [warehouse],
    imports: [],
  };
}

/** An admin who is looking for the author gives each suspect an area of their own. */
async function regroup({ admin, warehouse }, suspects) {
  for (const { user } of suspects) {
    const own = await admin.post("/areas", { name: user.displayName });
    await admin.patch(`/users/${user.id}`, { areaIds: [own.id, warehouse.id] });
  }
}

/** All that reaches the readers while `leaver` is a member, and once their account is deleted. */
const seenWhen = (t, author, leaver, readers) =>
  observe(t, readers, async (plant, { endScene, look }) => {
    const records = await playStory(plant, plant[author], endScene);
    await look(records);
    await regroup(plant, [plant[leaver], plant.colleague]);
    await look(records, { by: ["admin"], only: /^\/analytics/ });
    await plant[leaver].post("/me/deletion");
    await endScene();
    await look(records);
  });

for (const [author, readers] of [
  ["employee", READERS],
  ["supervisor", READERS.filter((name) => name !== "supervisor")],
]) {
  test(`nothing shows that the ${author} wrote a confidential report, even after they leave`, async (t) => {
    const seen = await Promise.all(
      [author, "colleague"].map((writer) => seenWhen(t, writer, author, readers)),
    );
    const routes = ["/reports/id\\d+", "/exports/reports.csv", "/analytics/reports\\S+"];
    const expected = routes.map((route) => new RegExp(`^admin ${route} 200 .*Name hidden`, "s"));
    expected.push(/^admin \/analytics\/reminders.*"due":5,"answered":4/);
    assertSame(seen, [...expected, /^\S+ mail .*#\d/, /^manager live .*"reports"/]);
  });
}

test("a link is withheld when a name on one report would give away the other's author", async (t) => {
  const { employee, supervisor, warehouse, report, read } = await startPlant(t);
  for (const confidential of [true, false]) {
    const first = await report(employee, { area: warehouse, confidential });
    const given = { area: warehouse, confidential: !confidential, followUpOfId: first.id };
    const second = await report(employee, given);
    for (const sent of [first, second]) {
      assert.deepEqual((await read(supervisor, sent)).links, []);
      assert.equal((await read(employee, sent)).links.length, 1);
    }
  }
});

/** All that an admin finds by resetting a worker's account, when `author` wrote the reports. */
async function foundByReset(t, role, author) {
  const mail = await startMailServer(t);
  const plant = await startPlant(t, { smtpUrl: mail.url });
  const { server, admin, warehouse } = plant;
  const person = { workerId: "1020304", displayName: "Wilson", role, areaIds: [warehouse.id] };
  plant.employee = await hireWorker(server, admin, person);
  const records = await playStory(plant, plant[author], async () => {});
  const latest = await plant.report(plant[author], { confidential: true, area: warehouse });
  const named = await plant.report(plant.employee, { followUpOfId: latest.id });
  records.reports.push(latest, named);
  const takeDeliveries = await watchDeliveries(t, plant, mail, ["admin", "supervisor"]);
  await takeDeliveries();

  plant.intruder = await plant.employee.reset();
  const seen = await takeDeliveries();
  await admin.post(`/reports/${latest.id}/comments`, { text: "Who gets this?" });
  const addresses = [...(await addressesOf(plant, records)), "/reports?mine=true&q=oil"];
  seen.push(...(await readEverything(plant, addresses, ["intruder", "admin"])));
  const replay = plant.submission({ clientId: latest.clientId });
  seen.push(`replay ${(await plant.intruder.send("POST", "/reports", replay)).status}`);
  assert.deepEqual(await findLosses(server.ctx.db), []);
  assert.deepEqual(await findStaleDerived(server.ctx.db), []);
  return withoutIds(plant, seen);
}

for (const role of ["employee", "supervisor"]) {
  test(`an admin who resets the account of the ${role} who hid their name finds nothing`, async (t) => {
    const [theirs, anothers] = await Promise.all(
      ["employee", "colleague"].map((author) => foundByReset(t, role, author)),
    );
    theirs.forEach((line, index) => assert.equal(line, anothers[index]));
    assert.ok(theirs.some((line) => /^intruder \/reports\?mine.* 200 .*Wilson/.test(line)));
    assert.ok(theirs.includes("replay 201"));
  });
}

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { HOUR } from "../../src/time.js";
import { assertSame, observe } from "../triage/comparison.js";
import { startPlant } from "../triage/support.js";
import { addHealth, addPhoto, holdsSecret, SECRET } from "./support.js";

test("each reading of the answers or a photo is recorded, and shown to the author alone", async (t) => {
  const plant = await startPlant(t);
  const { employee, supervisor, manager, admin, server, read } = plant;
  const report = await (await addHealth(plant)).send(employee);
  const photo = await addPhoto(employee, report);
  const readers = async () =>
    (await read(employee, report)).disclosure.readings.map(({ by }) => by.id);

  const sealed = await manager.get(`/reports/${report.id}?sensitive=false`);
  assert.deepEqual([sealed.answers, sealed.photos, sealed.disclosure], [[], [], undefined]);
  await employee.get(`/photos/${photo.id}`);
  for (const path of [`/reports/${report.id}`, `/photos/${photo.id}`]) {
    assert.equal((await supervisor.send("GET", path)).status, 404);
  }
  assert.deepEqual(await readers(), []);

  const opened = await read(manager, report);
  assert.deepEqual([holdsSecret(opened), opened.photos.length], [true, 1]);
  await manager.get(`/photos/${photo.id}`);
  assert.equal((await read(manager, report)).disclosure.readings, null);
  server.clock.advance(HOUR);
  await admin.get(`/photos/${photo.id}?size=thumbnail`);
  assert.deepEqual(await readers(), [admin.user.id, manager.user.id, manager.user.id]);
  assert.equal((await read(employee, report)).disclosure.readingCount, 3);
});

test("health reports are not alike, and cannot be passed on to the supervisor", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, manager } = plant;
  const { send } = await addHealth(plant);
  const [{ id }] = [await send(employee), await send(colleague)];
  const ordinary = await plant.report(employee, { text: "Health self-report" });
  for (const one of [id, ordinary.id]) {
    assert.deepEqual((await manager.get(`/reports/${one}/similar`)).items, []);
  }
  assert.equal((await manager.send("POST", `/reports/${id}/pass-on/request`)).status, 409);
});

const EVERYONE_ELSE = ["admin", "manager", "supervisor", "otherSupervisor", "colleague"];
const OPTIONS = {
  hazard_class: { options: ["Noise", "Stress"], optionCodes: ["physical", "psychosocial"] },
  topic: { options: ["Lifting", "First aid"], optionCodes: ["lifting", "first_aid"] },
};
const QUESTIONS = [
  { kind: "text", label: "Medication", meaning: "summary" },
  ...Object.entries(OPTIONS).map(([meaning, options]) => ({
    kind: "choice",
    label: meaning,
    meaning,
    ...options,
  })),
  { kind: "yes_no", label: "Danger?", meaning: "danger_now" },
];

/** Four health reports go through every step, with answers and photos that depend on `secret`. */
async function playHealth(plant, { endScene, look }, secret) {
  const { admin, manager, employee, colleague, move } = plant;
  await admin.put("/privacy-notice", { text: "Notice" });
  await plant.report(colleague, { text: `Oil and ${SECRET}` });
  const sent = [];
  for (const category of ["hazard", "hazard", "hazard", "training_need"]) {
    const input = { title: "Health", category, sensitive: true, questions: QUESTIONS };
    const { id, questions } = await admin.post("/templates", input);
    const values = secret
      ? [`Oil and ${SECRET}`, "Stress", "First aid", true]
      : ["Nothing", null, "Lifting", true];
    const answers = values.map((value, at) => ({ questionId: questions[at].id, value }));
    const form = { templateId: id, templateVersion: 1, consentVersion: 1 };
    sent.push(await employee.post("/reports", { clientId: randomUUID(), ...form, answers }));
    await addPhoto(employee, sent.at(-1), secret ? "red" : "blue");
  }
  await endScene();
  const [fixed, rejected] = sent;
  const action = await plant.addAction(fixed, colleague, manager);
  await colleague.patch(`/actions/${action.id}`, { status: "done" });
  const { links } = (await move(manager, fixed, { to: "closed", fixWorked: false })).body;
  await move(manager, rejected, { to: "rejected", note: "Not work related" });
  const second = await employee.post(`/reports/${rejected.id}/appeal`, { note: "It is" });
  plant.server.clock.advance(100 * HOUR);
  await endScene();

  const reports = [...sent, ...links, second];
  const none = [{ id: randomUUID() }];
  const unrelated = { photos: none, courses: none, imports: [], board: none };
  const records = { ...unrelated, reports, actions: [action], areas: [plant.warehouse] };
  await look(records, { only: /^(?!\/reports\/[\w-]{36}$)/ });
  const sealed = reports.map(({ id }) => ({ id: `${id}?sensitive=false` }));
  await look({ ...records, reports: sealed }, { only: /sensitive=false$/ });
  await endScene();
  assert.equal(holdsSecret(await plant.read(manager, second)), secret);
}

test("outside the report itself, no route, mail or signal depends on a health answer", async (t) => {
  const seen = await Promise.all(
    [true, false].map((secret) =>
      observe(t, EVERYONE_ELSE, (plant, scenes) => playHealth(plant, scenes, secret)),
    ),
  );
  assertSame(seen, [
    /^manager \/reports 200 .*"summary":"Health"/,
    /^manager \/reports\?q=oil 200 .*warfarin/,
    /^manager \/reports\/id\d+\?sensitive=false 200 .*"sensitive":true/,
    /^admin \/exports\/reports.csv 200 .*Health/s,
    /^manager@\S+ mail /,
    /^manager live .*"reports"/,
  ]);
});

test("short of a recorded reading, nothing shows whose hidden answers a deletion erased", async (t) => {
  const play = (author) =>
    observe(t, ["admin", "manager"], async (plant, { endScene, look }) => {
      const report = await (await addHealth(plant)).send(plant[author], { confidential: true });
      await addPhoto(plant[author], report);
      await endScene();
      await plant.employee.post("/me/deletion");
      await endScene();
      const kinds = ["actions", "photos", "courses", "imports", "areas", "board"];
      const records = Object.fromEntries(kinds.map((kind) => [kind, []]));
      await look({ ...records, reports: [{ id: `${report.id}?sensitive=false` }] });
    });
  assertSame(await Promise.all(["employee", "colleague"].map(play)), [
    /^admin \/reports\/id\d+\?sensitive=false 200 .*Name hidden/,
  ]);
});

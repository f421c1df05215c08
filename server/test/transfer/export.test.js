import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { lineWriter } from "../../src/transfer/export/csv.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { exported, upload } from "./register.js";

const WHAT = "What did you see?";

async function setUp(t) {
  const server = await startServer(t, { at: "2026-06-15T04:30:00Z" });
  return createPlant(server);
}

test("accents survive, and text like a formula stays text", async (t) => {
  const plant = await setUp(t);
  const texts = ["=1+1", "+57 300", "-ojo", "@SUM(A1)", 'Baño; "señal",\nrota'];
  for (const text of texts) await plant.report(plant.employee, { text });
  const file = await plant.manager.get("/exports/reports.csv");
  assert.equal(file.toString("hex", 0, 3), "efbbbf");
  assert.deepEqual(
    (await exported(plant.manager)).map((row) => row[WHAT]),
    ["'=1+1", "'+57 300", "'-ojo", "'@SUM(A1)", texts[4]],
  );
});

test("any cells read back whole under either separator, and none starts a formula", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'=+-@",;\t\r\n añ') });
  const cells = fc.array(cell, { minLength: 2 });
  const property = fc.property(cells, fc.constantFrom(",", ";"), (values, delimiter) => {
    const [read] = parse(lineWriter(delimiter)(values), { delimiter, record_delimiter: "\r\n" });
    assert.ok(read.every((text) => !/^[=+\-@\t\r]/.test(text)));
    assert.deepEqual(
      read.map((text) => text.replace(/^'/, "")),
      values,
    );
  });
  fc.assert(property, { seed: 20, numRuns: 500 });
});

test("the register has the answers as they were asked, in the asker's language", async (t) => {
  const plant = await setUp(t);
  await plant.report(plant.employee, { area: plant.workshop, danger: false });
  const questions = [{ kind: "text", label: "Estado", required: true }];
  const edit = { title: "Shorter", category: "hazard", questions };
  const template = await plant.admin.put(`/templates/${plant.form.id}`, edit);
  const answers = [{ questionId: template.questions[0].id, value: "Roto" }];
  await plant.employee.post("/reports", { ...plant.submission(), templateVersion: 2, answers });

  const spanish = { "accept-language": "es-CO" };
  const [first, second] = await exported(plant.manager, "reports.csv?separator=;", spanish, ";");
  assert.deepEqual(
    [
      first.Enviado,
      first.Categoría,
      first[WHAT],
      first["Work area"],
      first["Is anyone in danger now?"],
    ],
    ["2026-06-14 23:30", "Condición insegura", "Oil on the floor", "Workshop", "No"],
  );
  assert.deepEqual(
    [second.Formulario, second["Estado (2)"], second[WHAT]],
    ["Shorter", "Roto", ""],
  );
});

test("no export names a hidden author or a former member", async (t) => {
  const plant = await setUp(t);
  const { manager, employee, colleague } = plant;
  await plant.report(manager, { confidential: true });
  const report = await plant.report(employee);
  await plant.report(colleague);
  const action = { title: "=Mop it", ownerId: employee.user.id, dueDate: "2026-06-13" };
  await manager.post(`/reports/${report.id}/actions`, action);
  await plant.admin.patch(`/users/${employee.user.id}`, { active: false });

  assert.deepEqual(
    (await exported(manager)).map((row) => row["Reported by"]),
    ["Name hidden", "Former member", "Carlos Colleague"],
  );
  const [row, ...others] = await exported(manager, "actions.csv");
  assert.deepEqual(
    [row.Report, row.Action, row.Responsible, row["Due date"], row.Overdue, others],
    ["2", "'=Mop it", "Former member", "2026-06-13", "Yes", []],
  );
});

test("an export holds only the asker's areas, and the days asked for", async (t) => {
  const plant = await setUp(t);
  const { manager, supervisor, workshop } = plant;
  await plant.report(plant.employee);
  const elsewhere = await plant.report(supervisor, { area: workshop });
  await plant.report(manager);
  const action = { title: "Mop it", ownerId: manager.user.id, dueDate: "2026-07-01" };
  await manager.post(`/reports/${elsewhere.id}/actions`, action);
  const numbers = async (client, query = "") =>
    (await exported(client, `reports.csv?${query}`)).map((row) => row.Number).join();

  assert.equal(await numbers(supervisor), "1");
  assert.deepEqual(await exported(supervisor, "actions.csv"), []);
  assert.equal(await numbers(manager, `areaId=${workshop.id}`), "2");
  assert.equal(await numbers(manager, "areaId=none"), "3");
  assert.equal(await numbers(manager, "from=2026-06-14&to=2026-06-14"), "1,2,3");
  for (const query of ["from=2026-06-15", "to=2026-06-13", "category=hazard"]) {
    assert.equal(await numbers(manager, query), "");
  }
  const status = async (client, query) =>
    (await client.send("GET", `/exports/reports.csv?${query}`)).status;
  assert.equal(await status(supervisor, `areaId=${workshop.id}`), 404);
  assert.equal(await status(plant.employee, ""), 403);
});

test("the register gives a summary, and a duplicate's original to those who handle it", async (t) => {
  const plant = await setUp(t);
  const { manager, supervisor } = plant;
  // The supervisor can open this one, but its number in their file would show who wrote it.
  const hidden = { text: "Loose rail", area: plant.workshop, confidential: true };
  for (const original of [
    await plant.report(supervisor, hidden),
    await plant.report(plant.colleague),
  ]) {
    const { id } = await plant.report(plant.employee, { text: "=Seen too" });
    await manager.post(`/reports/${id}/duplicate`, { originalId: original.id });
  }
  const read = async (client) =>
    (await exported(client)).map((row) => [row.Number, row["Report summary"], row["Duplicate of"]]);
  assert.deepEqual(await read(manager), [
    ["1", "Loose rail", ""],
    ["2", "Oil on the floor", ""],
    ["3", "'=Seen too", "1"],
    ["4", "'=Seen too", "2"],
  ]);
  assert.deepEqual(await read(supervisor), [
    ["2", "Oil on the floor", ""],
    ["3", "'=Seen too", "A report of another area"],
    ["4", "'=Seen too", "2"],
  ]);
});

test("an export of several pages has each report once, also among equal times", async (t) => {
  const { admin } = await setUp(t);
  await upload(admin, `d\n${"2026-01-05\n2026-01-04\n".repeat(1000)}`, { date: "d" });
  const rows = await exported(admin);
  assert.equal(rows.length, 2000);
  assert.equal(new Set(rows.map((row) => row.Number)).size, 2000);
});

test("the action list holds every open action in scope, beside those of the period", async (t) => {
  const server = await startServer(t, { at: "2026-01-15T15:00:00Z" });
  const plant = await createPlant(server);
  const { manager } = plant;
  async function addActions(author, ...titles) {
    const { id } = await plant.report(author);
    for (const title of titles) {
      const given = { title, ownerId: manager.user.id, dueDate: "2026-01-02" };
      const action = await manager.post(`/reports/${id}/actions`, given);
      if (!title.startsWith("Done")) continue;
      await manager.patch(`/actions/${action.id}`, { status: "done", doneNote: "Done" });
    }
  }
  await addActions(plant.employee, "Open here", "Done here");
  await addActions(plant.otherEmployee, "Open elsewhere");
  const titles = async (client, query) =>
    (await exported(client, `actions.csv?${query}`)).map((row) => row.Action);

  for (const period of ["from=2026-02-01", "to=2026-01-14"]) {
    assert.deepEqual(await titles(manager, period), ["Open here", "Open elsewhere"]);
    assert.deepEqual(await titles(plant.supervisor, period), ["Open here"]);
  }
  const thatDay = "from=2026-01-15&to=2026-01-15";
  assert.deepEqual(await titles(plant.supervisor, thatDay), ["Open here", "Done here"]);
});

test("a reworded question keeps one column, under its latest wording", async (t) => {
  const plant = await setUp(t);
  await plant.report(plant.employee, { text: "Before" });
  const questions = plant.form.questions.map(({ id, kind, label, required }) => ({
    id,
    kind,
    required,
    label: label === WHAT ? "What is wrong?" : label,
  }));
  const edit = { title: "Unsafe condition", category: "unsafe_condition", questions };
  const template = await plant.admin.put(`/templates/${plant.form.id}`, edit);
  await plant.report(plant.employee, { template, text: "After" });
  assert.deepEqual(
    (await exported(plant.manager)).map((row) => [row["What is wrong?"], row[WHAT]]),
    [
      ["Before", undefined],
      ["After", undefined],
    ],
  );
});

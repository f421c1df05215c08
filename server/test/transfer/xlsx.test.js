import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import excel from "exceljs";
import { xlsx } from "../../src/transfer/export/xlsx.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { exported, sheetXml } from "./register.js";

const opened = async (bytes) => (await new excel.Workbook().xlsx.load(bytes)).worksheets;

function rowsOf(sheet) {
  const [headings, ...rows] = sheet.getSheetValues().slice(1);
  return rows.map((row) => Object.fromEntries(headings.flatMap((name, at) => [[name, row[at]]])));
}

test("a workbook has real dates and numbers under a frozen heading, and text stays text", async (t) => {
  const plant = await createPlant(await startServer(t, { at: "2026-06-15T04:30:00Z" }));
  const texts = ["=1+1", "0012", "2026-01-02", 'Baño <b> & "señal"\nrota'];
  const reports = [];
  for (const text of texts) reports.push(await plant.report(plant.employee, { text }));
  const action = { title: "Clean it", ownerId: plant.employee.user.id, dueDate: "2026-07-01" };
  await plant.manager.post(`/reports/${reports[0].id}/actions`, action);

  const file = await plant.manager.get("/exports/reports.xlsx");
  const [register] = await opened(file);
  const rows = rowsOf(register);
  assert.deepEqual([register.views[0].state, register.views[0].ySplit], ["frozen", 1]);
  assert.deepEqual(Object.keys(rows[0]), Object.keys((await exported(plant.manager))[0]));
  assert.deepEqual(
    rows.map((row) => row["What did you see?"]),
    texts,
  );
  assert.doesNotMatch(sheetXml(file), /<f[ >]/);
  const { Number: number, Severity, Submitted } = rows[0];
  assert.deepEqual([number, Severity, Submitted], [1, 3, new Date("2026-06-14T23:30:00Z")]);

  const [actions] = await opened(await plant.manager.get("/exports/actions.xlsx"));
  assert.deepEqual(rowsOf(actions)[0]["Due date"], new Date("2026-07-01"));
});

test("number and date answers are a number and a date, in the checks' workbook too", async (t) => {
  const { admin } = await createPlant(await startServer(t));
  const form = await admin.post("/templates", {
    title: "Extinguisher",
    category: "general",
    questions: [
      { kind: "text", format: "number", label: "Pressure", required: true, passMin: 1 },
      { kind: "text", format: "date", label: "Expires", required: true },
    ],
  });
  await admin.post("/checks", {
    clientId: crypto.randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    answers: ["12.5", "2030-02-01"].map((value, at) => ({
      questionId: form.questions[at].id,
      value,
    })),
  });
  const [{ Pressure, Expires }] = rowsOf(
    (await opened(await admin.get("/exports/checks.xlsx")))[0],
  );
  assert.deepEqual([Pressure, Expires], [12.5, new Date("2030-02-01")]);
  assert.equal((await exported(admin, "checks.csv"))[0].Expires, "2030-02-01");
});

test("rows that do not fit one sheet go on in the next, and none leaves the heading alone", async () => {
  const write = (pages) =>
    buffer(xlsx.write({ title: "List", headings: ["N"], sheetRows: 2 }, pages));
  const contents = async (pages) =>
    (await opened(await write(pages))).map((sheet) => [
      sheet.name,
      ...rowsOf(sheet).map(({ N }) => N),
    ]);
  assert.deepEqual(await contents([[[0], [1], [2]], [[3]], []]), [
    ["List", 0, 1],
    ["List 2", 2, 3],
  ]);
  assert.deepEqual(await contents([[]]), [["List"]]);
  assert.match(sheetXml(await write([[["_x0041_"]]])), /_x005F_x0041_/);
});

test("a workbook asks for a page only once the one before has been sent", async () => {
  const pageBytes = 1_000_000;
  let sent = 0;
  function* pages() {
    for (let page = 0; page < 4; page += 1) {
      // Random bytes cannot be packed smaller. A few buffers' worth may still be on its way.
      assert.ok(sent > (page - 0.5) * pageBytes, `${sent} bytes before page ${page}`);
      yield Array.from({ length: 100 }, () => [randomBytes(pageBytes / 100).toString("hex")]);
    }
  }
  for await (const chunk of xlsx.write({ title: "List", headings: ["N"] }, pages()))
    sent += chunk.length;
  assert.ok(sent > 4 * pageBytes);
});

test("workbooks written at once keep their own rows, also when another is broken off", async () => {
  const write = (title, pages) => xlsx.write({ title, headings: ["N"] }, pages);
  const abandoned = write("Abandoned", [[[7]], [[8]]]);
  await abandoned.next();
  const [odd, even] = await Promise.all([
    buffer(write("Odd", [[[1]], [[3]], [[5]]])),
    buffer(write("Even", [[[2]], [[4]]])),
    abandoned.return(),
  ]);
  const numbersIn = async (file) => rowsOf((await opened(file))[0]).map(({ N }) => N);
  assert.deepEqual(await numbersIn(odd), [1, 3, 5]);
  assert.deepEqual(await numbersIn(even), [2, 4]);
});

test("a workbook that cannot be written fails, and the next one is written", async () => {
  const write = (cell) => buffer(xlsx.write({ title: "List", headings: ["N"] }, [[[cell]]]));
  await assert.rejects(write({ isNoCell: true }), TypeError);
  assert.deepEqual(rowsOf((await opened(await write(1)))[0]), [{ N: 1 }]);
});

test("workbooks that end at the same moment all end", async () => {
  const write = (number) => buffer(xlsx.write({ title: "List", headings: ["N"] }, [[[number]]]));
  const files = await Promise.all([1, 2, 3, 4].map(write));
  const rows = await Promise.all(files.map(async (file) => rowsOf((await opened(file))[0])));
  assert.deepEqual(rows.flat(), [{ N: 1 }, { N: 2 }, { N: 3 }, { N: 4 }]);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { cross } from "d3-array";
import fc from "fast-check";
import { exported, imported, sharedServer } from "./register.js";
import { workbook } from "./workbook.js";

/* Importing a newer copy of a register. Every record here is invented. */

const { server, newPlant } = await sharedServer();

const QUERY = { date: "d", area: "a", text: "t", resolved: "c" };
const KEYED = { ...QUERY, key: "n" };
const fileOf = (...rows) => ["n,d,a,t,c", ...rows].join("\n");
const countsOf = (result) => [result.imported, result.updated, result.alreadyImported];
const stored = async (admin) =>
  (await exported(admin)).map((row) =>
    [row.Number, row.Area, row.Description, row.Resolved.slice(0, 10)].join(),
  );

test("without numbers, a closing date or a corrected typo updates its report", async () => {
  const { admin } = await newPlant();
  await imported(
    admin,
    fileOf(
      ",2025-03-03,Yard,Lose rail on the stairs,",
      ",2025-03-03,Yard,Rack 12 is bent,",
      ",2025-03-04,Yard,Oil,",
    ),
    QUERY,
  );
  const newer = fileOf(
    ",2025-03-03,Yard,Rack 13 is bent,",
    ",2025-03-03,Yard,Loose rail on the stairs,",
    ",2025-03-04,Yard,Oil,2025-03-06",
    ",2025-03-04,Dock,Oil,",
  );
  const dry = await imported(admin, newer, { ...QUERY, dryRun: true });
  assert.deepEqual(
    [countsOf(dry), dry.preview.map(({ updates }) => updates)],
    [
      [2, 2, 0],
      [null, 1, 3, null],
    ],
  );
  assert.deepEqual(countsOf(await imported(admin, newer, QUERY)), [2, 2, 0]);
  assert.deepEqual((await stored(admin)).sort(), [
    "1,Yard,Loose rail on the stairs,",
    "2,Yard,Rack 12 is bent,",
    "3,Yard,Oil,2025-03-06",
    "4,Yard,Rack 13 is bent,",
    "5,Dock,Oil,",
  ]);
  assert.equal((await admin.get("/analytics?from=2025-03-01&to=2025-03-31")).avgDaysToClose, 2);
});

test("a row's own number finds its report, but not one of another register that counts alike", async () => {
  const { admin } = await newPlant();
  await imported(admin, fileOf("1,2024-03-03,Yard,Hole,", "2,2024-03-04,Yard,Wire,"), KEYED);
  const corrected = fileOf(
    "1,2024-03-03,Yard,A trench with no barrier,",
    "2,2024-05-09,Dock,Bare cable,",
    "3,2024-03-03,Yard,Puddle,",
  );
  assert.deepEqual(countsOf(await imported(admin, corrected, KEYED)), [1, 2, 0]);
  const nextYear = fileOf("1,2025-01-08,Yard,Ice,", "2,2025-01-09,Dock,Smoke,");
  assert.deepEqual(countsOf(await imported(admin, nextYear, KEYED)), [2, 0, 0]);
  for (const file of [corrected, nextYear]) {
    assert.deepEqual(countsOf(await imported(admin, file, KEYED)).slice(0, 2), [0, 0]);
  }
  assert.deepEqual(
    countsOf(await imported(admin, fileOf("9.0,2025-01-08,Yard,Ice,"), KEYED)),
    [1, 0, 0],
  );
  assert.equal((await imported(admin, fileOf("9,2025-01-08,Yard,Ice,"), KEYED)).imported, 0);
});

test("rows that were numbered anew after an insertion keep their reports", async () => {
  const { admin } = await newPlant();
  await imported(admin, fileOf("1,2024-03-03,Yard,Hole,", "2,2024-03-03,Yard,Wire,"), KEYED);
  const shifted = fileOf(
    "1,2024-03-03,Yard,Ice,",
    "2,2024-03-03,Yard,Hole,",
    "3,2024-03-03,Yard,Wire,",
  );
  assert.deepEqual(countsOf(await imported(admin, shifted, KEYED)), [1, 0, 2]);
  assert.deepEqual(await stored(admin), ["1,Yard,Hole,", "2,Yard,Wire,", "3,Yard,Ice,"]);
});

test("the same rows saved as CSV change nothing, and an empty cell erases nothing", async () => {
  const { admin } = await newPlant();
  const rows = [
    ["d", "a", "t", "c"],
    [{ serial: 45730.50035 }, "Yard", "Two\nlines", { serial: 45733 }],
  ];
  await imported(admin, workbook({ Log: rows }), QUERY);
  for (const row of [
    '14/03/2025 12:00;YARD;"Two\nlines";17/03/2025',
    '14/03/2025;Yard;"Two\nlines";',
  ]) {
    assert.deepEqual(countsOf(await imported(admin, `c2;d;a;t;c\nx;${row}`, QUERY)), [0, 0, 1]);
  }
  assert.equal((await admin.get("/imports")).items.length, 1);
});

test("the exported register is recognised where it came from, and is new elsewhere", async () => {
  const plant = await newPlant();
  await plant.report(plant.employee, { text: "=Oil" });
  await imported(plant.admin, fileOf(`,2025-03-03,Yard,${"Long text ".repeat(30)},`), QUERY);
  const { admin: stranger } = await newPlant();
  for (const [language, format] of cross(["en", "es"], ["csv", "xlsx"])) {
    const file = await plant.admin.get(`/exports/reports.${format}`, undefined, {
      "accept-language": language,
    });
    const { suggested } = await plant.admin.post("/imports/columns", file);
    assert.deepEqual(countsOf(await imported(plant.admin, file, suggested)), [0, 0, 2]);
    const elsewhere = await imported(stranger, file, { ...suggested, dryRun: true });
    assert.deepEqual([elsewhere.imported, elsewhere.preview[1].text], [2, "=Oil"]);
  }
});

test("a file imported after a part of itself, in any order, leaves exactly its rows", async () => {
  const row = fc.tuple(
    fc.constantFrom("2025-03-03", "2025-03-04"),
    fc.constantFrom("Yard", "Dock"),
    fc.constantFrom("Wet floor here", "Wet floor there", "Noise"),
  );
  const files = fc
    .array(row, { minLength: 1, maxLength: 8 })
    .chain((rows) => fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: 1 })));
  const { admin } = await newPlant();
  const property = fc.asyncProperty(files, async ([whole, part]) => {
    const send = (rows) => imported(admin, fileOf(...rows.map((cells) => `,${cells},`)), QUERY);
    const imports = [await send(part), await send(whole)];
    assert.deepEqual(countsOf(imports[1]), [whole.length - part.length, 0, part.length]);
    const kept = (await exported(admin)).map((one) =>
      [one.Submitted.slice(0, 10), one.Area, one.Description].join(),
    );
    assert.deepEqual(kept.sort(), whole.map(String).sort());
    for (const { importId } of imports) await admin.delete(`/imports/${importId}`);
  });
  await fc.assert(property, { seed: 14, numRuns: 15 });
});

test("an import goes ahead once the process that held the turn has fallen silent", async () => {
  const { admin, org } = await newPlant();
  await server.ctx.db
    .insertInto("importTurns")
    .values({ orgId: org.id, holder: "gone", beat: 3 })
    .execute();
  assert.equal((await imported(admin, fileOf(",2025-03-03,Yard,Hole,"), QUERY)).imported, 1);
});

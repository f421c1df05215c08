import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { createPlant } from "../server/test/support/plant.js";
import { startServer } from "../server/test/support/server.js";
import { exported, upload } from "../server/test/transfer/register.js";
import { publicDataMissing as skip, readPublicData as read } from "./support/public-data.js";

const ROMAN = ["I", "II", "III", "IV", "V"];

/** `full` maps every column, and `refused` says which rows that must leave out. */
const FILES = {
  "osha-complaints.csv": {
    basic: { date: "received", area: "region" },
    full: { text: "text" },
    refused: (row) => [...row.text.trim()].length > 2000,
  },
  "msha-accidents.csv": {
    basic: { date: "ACCIDENT_DT", area: "SUBUNIT" },
    full: { text: "NARRATIVE", category: "CLASSIFICATION" },
    refused: () => false,
  },
  "ihm-incidents.csv": {
    basic: { date: "Data", area: "Local" },
    full: { text: "Critical Risk", severity: "Potential Accident Level" },
    refused: () => false,
  },
};

for (const [name, { basic, full, refused }] of Object.entries(FILES)) {
  test(`${name} imports, and analytics gives its known totals`, { skip }, async (t) => {
    const expected = JSON.parse(read("expected.json"))[name];
    const { admin } = await createPlant(await startServer(t));
    const file = read(name);

    const { body: first } = await upload(admin, file, { ...basic, ...full });
    const rows = parse(file, { columns: true });
    const leftOut = rows.flatMap((row, at) => (refused(row) ? [at + 2] : []));
    assert.equal(leftOut.length, expected.textsOver2000 ?? 0);
    assert.deepEqual(
      first.skipped.map(({ row }) => row),
      leftOut,
    );
    assert.equal(first.imported, expected.rows - leftOut.length);

    // Without the column that they failed on, the rest come in too, and nothing comes twice.
    const { body: second } = await upload(admin, file, basic);
    assert.deepEqual([second.imported, second.skipped], [leftOut.length, []]);

    const overview = await admin.get(`/analytics?from=${expected.first}&to=${expected.last}`);
    assert.equal(overview.total, expected.rows);
    const counted = (items, key) =>
      Object.fromEntries(items.filter(({ count }) => count).map((item) => [item[key], item.count]));
    assert.deepEqual(counted(overview.byArea, "name"), expected.byArea);
    const most = Math.max(...overview.perWeek.map(({ count }) => count));
    const busiest = overview.perWeek.filter(({ count }) => count === most);
    assert.deepEqual(counted(busiest, "weekStart"), expected.busiestWeeks);

    const register = await exported(admin);
    const days = [register[0], register.at(-1)].map((row) => row.Submitted.slice(0, 10));
    assert.deepEqual(days, [expected.first, expected.last]);
    assert.ok(register.every((row) => !/^[=+\-@]/.test(row.Description)));
    ROMAN.forEach((level, at) => {
      const found = register.filter((row) => row.Severity === String(at + 1));
      assert.equal(found.length, expected.byLevel?.[level] ?? 0);
    });
  });
}

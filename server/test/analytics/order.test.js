import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addActions, addReports, allRecords, localDay } from "./history.js";

const NOW = Date.parse("2026-11-10T20:00:00Z");

test("drill-downs run by date over every page, whatever order the records came in", async (t) => {
  const server = await startServer(t, { at: NOW });
  const plant = await createPlant(server);
  const times = Array.from({ length: 230 }, (_, index) => NOW - (1 + ((index * 37) % 80)) * DAY);
  const reports = await addReports(
    server,
    plant,
    times.map((submittedAt) => ({ submittedAt })),
  );
  const daysOf = (report) => {
    const day = localDay(report.submittedAt, "America/Bogota");
    return { report, dueDate: day, firstDueDate: day, doneOn: day, doneAt: report.submittedAt };
  };
  await addActions(
    server,
    plant,
    reports.map((report) => ({ ...daysOf(report), status: "done" })),
  );
  await addActions(
    server,
    plant,
    reports.map((report) => ({ ...daysOf(report), status: "open", doneOn: null, doneAt: null })),
  );

  for (const [kind, figure, field, newestFirst] of [
    ["reports", "total", "submittedAt", true],
    ["reports", "backlog", "submittedAt", true],
    ["actions", "onTime", "doneAt", true],
    ["actions", "overdue", "dueDate", false],
  ]) {
    const { items } = await allRecords(plant.manager, kind, { figure });
    assert.equal(new Set(items.map(({ id }) => id)).size, times.length, figure);
    const dates = items.map((item) => item[field]);
    assert.deepEqual(newestFirst ? dates.toReversed() : dates, dates.toSorted(), figure);
  }
});

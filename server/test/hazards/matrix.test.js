import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { exported } from "../transfer/register.js";
import { assess, HIGH, LOW, reportGuard, WORST } from "./story.js";

const setUp = async (t) => createPlant(await startServer(t, { at: "2026-06-15T15:00:00Z" }));

async function listed(reader, query = "") {
  const found = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await reader.get(`/analytics/hazards?limit=2&cursor=${cursor}&${query}`);
    found.push(...page.items.map(({ summary }) => summary));
    cursor = page.nextCursor;
  }
  return found;
}

test("a row has what the answers, the assessment and the actions say, in GTC 45's order", async (t) => {
  const plant = await setUp(t);
  await reportGuard(plant);
  const [row] = await exported(plant.manager, "hazards.csv");
  const filled = Object.entries(row).filter(([, value]) => value !== "");
  assert.deepEqual(filled, [
    ["Place", "Warehouse"],
    ["Task", "Cutting boards"],
    ["Hazard", "The saw has no guard"],
    ["Class", "Safety conditions: mechanical"],
    ["Existing controls, as reported", "The protection is weak: Gloves"],
    ["Deficiency", "6"],
    ["Exposure", "3"],
    ["Probability", "18"],
    ["Probability band", "High"],
    ["Consequence", "25"],
    ["Risk score", "450"],
    ["Risk level", "II"],
    ["Acceptability", "Not acceptable, or acceptable with a specific control"],
    ["People exposed", "2 to 5 people"],
    ["Worst consequence", "An injury with time off work"],
    ["Engineering controls", "Fit a guard\nFit a stop button"],
    ["Measures with no level of control", "Tell the shift"],
    ["Remaining risk score", "50"],
    ["Remaining risk level", "III"],
    ["Report", "1"],
    ["Submitted", "2026-06-15 10:00"],
    ["Status", "Resolved"],
  ]);
});

test("the list and the file are worst first, within reach, and without rejected reports", async (t) => {
  const plant = await setUp(t);
  const { manager, supervisor, employee } = plant;
  async function add(text, factors, given, author = employee) {
    const report = await plant.report(author, { text, ...given });
    if (factors) await assess(manager, report, factors);
    return report;
  }
  await add("Low", LOW);
  const original = await add("450", HIGH);
  await add("600", { ...HIGH, exposure: "sporadic", consequence: "death" });
  await add("4000 elsewhere", WORST, { area: plant.workshop }, supervisor);
  await add("450 for management", HIGH, { managementOnly: true });
  await manager.post(`/reports/${(await add("Twice", WORST)).id}/duplicate`, {
    originalId: original.id,
  });
  await manager.post(`/reports/${(await add("Wrong", WORST)).id}/status`, {
    to: "rejected",
    note: "No",
  });
  await add("Mild", null, { severity: 1 });
  await add("Grave", null, { severity: 5 });
  await add("Unseen", null, { area: plant.workshop });
  await add("A course", null, { template: await plant.addForm("Training", "training_need") });

  for (const [reader, query, expected] of [
    [manager, "", ["4000 elsewhere", "600", "450", "450 for management", "Low"]],
    [supervisor, "days=30", ["600", "450", "Low"]],
    [manager, `areaId=${plant.workshop.id}`, ["4000 elsewhere"]],
    [manager, "to=2026-06-14", []],
  ]) {
    assert.deepEqual(await listed(reader, query), expected);
    const rows = await exported(reader, `hazards.csv?${query}`);
    assert.deepEqual(
      rows.map(({ Hazard }) => Hazard),
      expected,
    );
  }
  assert.deepEqual(await listed(manager, "assessed=false"), ["Grave", "Unseen", "Mild"]);
  assert.deepEqual(await listed(supervisor, "assessed=false"), ["Grave", "Mild"]);
  assert.equal((await supervisor.get("/analytics/hazards")).unassessed, 2);
  const beyond = await supervisor.send("GET", `/analytics/hazards?areaId=${plant.workshop.id}`);
  assert.equal(beyond.status, 404);

  const low = (await exported(manager, "hazards.csv")).at(-1);
  assert.deepEqual(
    [low.Deficiency, low.Probability, low["Risk score"], low["Risk level"]],
    ["", "", "", "IV"],
  );
});

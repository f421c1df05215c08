import assert from "node:assert/strict";
import { test } from "node:test";
import { SENT_STATUSES } from "@osr/domain/model";
import fc from "fast-check";
import { MINUTE } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const WORDS = ["Eléctrico", "ladder", "LEAKING", "año", "7"];

async function everyPage(client, query) {
  const ids = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await client.get(`/reports?${new URLSearchParams({ ...query, cursor })}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

async function fillPlant(server, plant, people) {
  const { manager, warehouse, workshop } = plant;
  const templates = [plant.form, await plant.addForm("Hazard", "hazard")];
  const plans = fc.record({
    author: fc.constantFrom(...people),
    template: fc.constantFrom(...templates),
    area: fc.constantFrom(warehouse, workshop, undefined),
    severity: fc.constantFrom(1, 3, 5),
    danger: fc.boolean(),
    words: fc.subarray(WORDS, { minLength: 1 }),
    minutes: fc.constantFrom(0, 5),
    fate: fc.constantFrom("new", "new", "reviewed", "rejected", "late", "planned", "resolved"),
  });
  const reports = [];
  for (const { author, words, minutes, fate, ...given } of fc.sample(plans, {
    seed: 7,
    numRuns: 70,
  })) {
    server.clock.advance(minutes * MINUTE);
    const { id } = await plant.report(author, { ...given, text: words.join(", ") });
    const move = { reviewed: "in_review", rejected: "rejected" }[fate];
    if (move) await manager.post(`/reports/${id}/status`, { to: move, note: "Seen" });
    if (["late", "planned", "resolved"].includes(fate)) {
      const dueDate = fate === "late" ? "2020-01-01" : "2090-01-01";
      const action = await manager.post(`/reports/${id}/actions`, {
        title: "Fix it",
        ownerId: manager.user.id,
        dueDate,
      });
      if (fate === "resolved")
        await manager.patch(`/actions/${action.id}`, { status: "done", doneNote: "Fixed" });
    }
    reports.push({ ...(await manager.get(`/reports/${id}`)), words, late: fate === "late" });
  }
  return reports;
}

test("every list and count equals a plain filter and sort of all reports", async (t) => {
  const server = await startServer(t, { at: "2026-03-10T15:00:00Z", rateLimit: false });
  const plant = await createPlant(server);
  const other = await createPlant(server, { domain: "south.example" });
  await other.report(other.manager, { text: WORDS.join(" ") });
  await other.report(other.employee, { text: WORDS.join(" ") });
  const extra = await Promise.all(
    [..."abcdefgh"].map((name) => plant.admin.post("/areas", { name })),
  );
  const wide = await plant.invite("wide", "supervisor", [plant.workshop, ...extra]);
  const people = [plant.employee, plant.otherEmployee, plant.supervisor, wide, plant.manager];
  const reports = await fillPlant(server, plant, people);

  const filters = fc.record(
    {
      status: fc.subarray(SENT_STATUSES, { minLength: 1 }),
      category: fc.constantFrom("hazard", "unsafe_condition"),
      areaId: fc.constantFrom(plant.warehouse.id, plant.workshop.id, "none", other.warehouse.id),
      severity: fc.constantFrom(1, 3, 5),
      overdue: fc.constant(true),
      mine: fc.constant(true),
      inbox: fc.constant(true),
      q: fc.constantFrom("electrico", "Leak ANO", "7", "ladder"),
    },
    { noNullPrototype: true },
  );
  const someOf = fc
    .tuple(filters, fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { maxLength: 3 }))
    .map(([filter, kept]) => Object.fromEntries(kept.map((at) => Object.entries(filter)[at])));
  const SOUGHT = {
    electrico: ["Eléctrico"],
    "Leak ANO": ["LEAKING", "año"],
    7: ["7"],
    ladder: ["ladder"],
  };
  const isNew = (report) => report.status === "submitted";
  const newest = (a, b) => b.number - a.number;
  const inboxOrder = (a, b) =>
    isNew(b) - isNew(a) ||
    (isNew(a) && b.dangerNow - a.dangerNow) ||
    b.severity - a.severity ||
    newest(a, b);

  let found = 0;
  const agrees = async (viewer, filter, limit) => {
    const { role, areaIds, id } = viewer.user;
    const handles = (report) =>
      role === "manager" || (role === "supervisor" && areaIds.includes(report.areaId));
    const passing = reports.filter(
      (report) =>
        (filter.mine
          ? report.authorId === id
          : handles(report) || (!filter.inbox && report.authorId === id)) &&
        [undefined, report.category].includes(filter.category) &&
        [undefined, report.areaId ?? "none"].includes(filter.areaId) &&
        [undefined, report.severity].includes(filter.severity) &&
        (!filter.overdue || report.late),
    );
    const numbered = (report) => String(report.number) === filter.q;
    const expected = passing
      .filter((report) => filter.status?.includes(report.status) ?? true)
      .filter(
        (report) =>
          numbered(report) || (SOUGHT[filter.q] ?? []).every((word) => report.words.includes(word)),
      )
      .sort((a, b) => numbered(b) - numbered(a) || (filter.mine ? newest : inboxOrder)(a, b));
    assert.deepEqual(
      await everyPage(viewer, { ...filter, limit }),
      expected.map((report) => report.id),
    );
    const { fixFailed, noFix, ...counts } = await viewer.get(
      `/reports/counts?${new URLSearchParams(filter)}`,
    );
    assert.deepEqual(
      counts,
      Object.fromEntries(
        SENT_STATUSES.map((status) => [
          status,
          passing.filter((report) => report.status === status).length,
        ]),
      ),
    );
    found += expected.length;
  };
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...people), someOf, fc.constantFrom(1, 7, 100), agrees),
    { seed: 11, numRuns: 150 },
  );
  assert.ok(found > 500, `the filters matched only ${found} reports`);
});

test("search takes any typed text as words, and a forged cursor is a field error", async (t) => {
  const { manager, employee, report } = await createPlant(await startServer(t));
  const { id } = await report(employee, { text: `Valve NEAR the "boiler" ${"ñ".repeat(1900)}` });
  const search = (q) => everyPage(manager, { q });
  assert.deepEqual(await search(`near "boiler* ' & (valve:`), [id]);
  assert.deepEqual(await search("#1"), [id]);
  const parts = await report(employee, {
    text: Array.from({ length: 40 }, (_, at) => `px${at}`).join(" "),
  });
  for (const q of ["p", "px3", "px39"]) assert.deepEqual(await search(q), [parts.id]);
  for (const q of ["%", "_submitted", "oiler", "999999999999"])
    assert.deepEqual(await search(q), []);
  const { status, body } = await manager.send("GET", "/reports?cursor=abc");
  assert.deepEqual([status, Object.keys(body.error.fields)], [422, ["cursor"]]);
});

test("similar reports share wording, lie in scope, and lead with the same area", async (t) => {
  const { employee, otherEmployee, supervisor, manager, report } = await createPlant(
    await startServer(t),
  );
  const elsewhere = await report(otherEmployee, { text: "Oil leaking from the forklift charger" });
  const earlier = await report(employee, { text: "The forklift charger leaks oil" });
  await report(employee, { text: "The emergency exit is blocked by pallets from the forklift" });
  const { id } = await report(employee, { text: "Oil leaking from forklift charger" });
  const similar = async (client) =>
    (await client.get(`/reports/${id}/similar`)).items.map((item) => item.id);
  assert.deepEqual(await similar(manager), [earlier.id, elsewhere.id]);
  assert.deepEqual(await similar(supervisor), [earlier.id]);
  assert.equal((await otherEmployee.send("GET", `/reports/${id}/similar`)).status, 404);

  const likeElsewhere = (await manager.get(`/reports/${elsewhere.id}/similar`)).items.length;
  const counts = async (client) =>
    (await client.get(`/reports/similar-counts?ids=${id},${elsewhere.id},${manager.user.id}`))
      .counts;
  assert.deepEqual(await counts(manager), { [id]: 2, [elsewhere.id]: likeElsewhere });
  assert.deepEqual(await counts(supervisor), { [id]: 1 });
  assert.deepEqual(await counts(otherEmployee), { [elsewhere.id]: 0 });
});

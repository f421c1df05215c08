import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { openPlant, TODAY } from "./support.js";

const STATUSES = ["open", "done", "cancelled"];
const DATES = ["2027-03-01", "2027-03-09", TODAY, "2027-03-20"];

function inListOrder(a, b) {
  if (a.status !== b.status) return STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status);
  const earlier = a.dueDate + a.id < b.dueDate + b.id;
  return earlier === (a.status === "open") ? -1 : 1;
}

async function everyPage(person, filter, limit) {
  const ids = [];
  let cursor = "";
  do {
    const query = new URLSearchParams({ ...filter, limit, cursor });
    const page = await person.get(`/actions?${query}`);
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test("every list and count of actions equals a plain recount", async (t) => {
  const plant = await openPlant(t);
  const { manager, supervisor, otherSupervisor, colleague, warehouse, workshop } = plant;
  const both = await plant.invite("both", "supervisor", [warehouse, workshop]);
  const leaver = await plant.invite("leaver", "employee", []);
  const readers = [manager, supervisor, otherSupervisor, both, colleague];
  const shape = fc.record({
    area: fc.constantFrom(warehouse, workshop, undefined),
    owner: fc.constantFrom(...readers, leaver),
    dueDate: fc.constantFrom(...DATES),
    status: fc.constantFrom("open", ...STATUSES),
  });
  const actions = [];
  for (const { area, owner, dueDate, status } of fc.sample(shape, { seed: 4, numRuns: 30 })) {
    const report = await plant.report(manager, { area });
    const added = await plant.assign(report, { ownerId: owner.user.id, dueDate }, manager);
    actions.push(await plant.change(added, { status }, manager));
  }
  await plant.editUser(leaver, { active: false });

  const tests = ({ user }) => ({
    mine: (action) => action.ownerId === user.id,
    handled: (action) =>
      user.role === "manager" ||
      (user.role === "supervisor" && user.areaIds.includes(action.areaId)),
    overdue: (action) => action.status === "open" && action.dueDate < TODAY,
    ownerLeft: (action) => action.status === "open" && action.ownerId === leaver.user.id,
    status: (action, status) => action.status === status,
    areaId: (action, areaId) => action.areaId === areaId,
  });
  function expected(reader, filter) {
    const is = tests(reader);
    const fits = (action) =>
      Object.entries(filter).every(([name, value]) =>
        value === false ? !is[name](action) : is[name](action, value),
      );
    const seen = actions.filter((action) => is.mine(action) || is.handled(action));
    return seen.filter(fits).sort(inListOrder);
  }

  const yes = fc.constant(true);
  const filters = fc.record(
    {
      mine: yes,
      handled: yes,
      overdue: fc.boolean(),
      ownerLeft: yes,
      status: fc.constantFrom(...STATUSES),
      areaId: fc.constantFrom(warehouse.id, workshop.id),
    },
    { requiredKeys: [] },
  );
  const fewFilters = filters.chain((all) =>
    fc.subarray(Object.entries(all)).map(Object.fromEntries),
  );
  const reading = [fc.constantFrom(...readers), fewFilters, fc.integer({ min: 2, max: 9 })];
  await fc.assert(
    fc.asyncProperty(...reading, async (reader, filter, limit) => {
      const ids = expected(reader, filter).map((action) => action.id);
      assert.deepEqual(await everyPage(reader, filter, limit), ids);
    }),
    { seed: 4, numRuns: 80 },
  );

  for (const reader of readers) {
    const tally = (scope) => ({
      open: expected(reader, { ...scope, status: "open" }).length,
      overdue: expected(reader, { ...scope, overdue: true }).length,
      ownerLeft: expected(reader, { ...scope, ownerLeft: true }).length,
    });
    const { ownerLeft, ...mine } = tally({ mine: true });
    assert.equal(ownerLeft, 0);
    assert.deepEqual(await reader.get("/actions/counts?handled=true"), {
      mine,
      all: tally({ handled: true }),
    });
  }

  const [orphan] = (await manager.get("/actions?ownerLeft=true")).items;
  assert.deepEqual(orphan.owner, { id: null, displayName: "Former member" });
});

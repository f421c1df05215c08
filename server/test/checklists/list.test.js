import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addChecklist } from "./support.js";

const sample = (fields, numRuns) => fc.sample(fc.record(fields), { seed: 18, numRuns });
const rarely = (...values) => fc.option(fc.constantFrom(...values), { freq: 2, nil: undefined });

async function idsListed(reader, filter) {
  const given = Object.entries(filter).filter(([, value]) => value !== undefined);
  const ids = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await reader.get(`/checks?${new URLSearchParams(given)}&limit=3&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

test("any filter lists the checks that meet it, newest first, page after page", async (t) => {
  const server = await startServer(t, { at: "2027-03-10T15:00:00Z" });
  const plant = await createPlant(server);
  const { admin, manager, supervisor, employee, otherEmployee, warehouse, workshop } = plant;
  const lists = [await addChecklist(plant), await addChecklist(plant, { category: "hazard" })];
  const authors = [
    [employee, warehouse.id],
    [otherEmployee, workshop.id],
    [manager, "none"],
  ];
  const events = {
    list: fc.constantFrom(...lists),
    by: fc.constantFrom(...authors),
    answers: fc.constantFrom({}, {}, { brakes: false }, { oil: "Low" }),
    managementOnly: fc.constantFrom(false, false, true),
    // Many checks share a moment.
    seconds: fc.constantFrom(0, 0, 1),
  };
  const newestFirst = [];
  for (const [at, { list, by, answers, managementOnly, seconds }] of sample(events, 50).entries()) {
    if (at === 25) {
      const changed = { ...lists[0].form, category: "hazard" };
      Object.assign(lists[0].form, await admin.put(`/templates/${changed.id}`, changed));
    }
    server.clock.advance(seconds * 1000);
    const { id, passed } = await list.check(by[0], answers, { managementOnly });
    newestFirst.unshift({
      ...{ id, passed, author: by[0], areaId: by[1], managementOnly },
      ...{ templateId: list.form.id, category: list.form.category },
      questionId: list.ids[Object.keys(answers)[0]],
    });
  }

  const readers = [
    [manager, () => true],
    [supervisor, (check) => check.areaId === warehouse.id && !check.managementOnly],
    [employee, (check) => check.author === employee],
  ];
  const filters = {
    areaId: rarely(warehouse.id, workshop.id, "none"),
    templateId: rarely(...lists.map(({ form }) => form.id)),
    category: rarely("general", "hazard"),
    passed: rarely(true, false),
    questionId: rarely(undefined, lists[0].ids.brakes, lists[1].ids.oil),
  };
  let found = 0;
  for (const filter of sample(filters, 40)) {
    const meets = (check) =>
      Object.entries(filter).every(([name, value]) => [undefined, check[name]].includes(value));
    for (const [reader, reads] of readers) {
      const expected = newestFirst.filter((check) => reads(check) && meets(check));
      const ids = expected.map(({ id }) => id);
      assert.deepEqual(await idsListed(reader, filter), ids, JSON.stringify(filter));
      found += ids.length;
    }
  }
  assert.ok(found > 200);
});

test("a check that fails a hundred questions is stored, and listed under the last", async (t) => {
  const { admin, employee, supervisor } = await createPlant(await startServer(t));
  const questions = Array.from({ length: 100 }, (_, at) => ({
    kind: "yes_no",
    label: `Is part ${at} whole?`,
    passValues: [true],
  }));
  const form = await admin.post("/templates", { title: "Crane", category: "general", questions });
  const { id } = await employee.post("/checks", {
    ...{ clientId: randomUUID(), templateId: form.id, templateVersion: form.version },
    answers: form.questions.map((question) => ({ questionId: question.id, value: false })),
  });
  assert.deepEqual(await idsListed(supervisor, { questionId: form.questions.at(-1).id }), [id]);
});

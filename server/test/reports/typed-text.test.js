import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const server = await startServer(null);
test.after(server.close);
const { employee, manager, report, submission, form } = await createPlant(server);

test("a code is found however its gaps are written", async () => {
  const CODES = [
    ["MC07", "MC-07", "mc 07"],
    ["P101A", "P-101A", "P-101-A", "p 101 a"],
    ["220V", "220 V"],
  ];
  for (const spellings of CODES) {
    const ids = [];
    for (const code of spellings)
      ids.push((await report(employee, { text: `Sparks from ${code} today` })).id);
    for (const typed of spellings.flatMap((code) => [code, `sparks ${code} today`])) {
      for (const [person, filter] of [
        [manager, ""],
        [employee, "&mine=true"],
      ]) {
        const { items } = await person.get(`/reports?q=${encodeURIComponent(typed)}${filter}`);
        assert.deepEqual(items.map(({ id }) => id).sort(), ids.toSorted(), typed + filter);
      }
    }
  }
  await report(employee, { text: "Pump 101 in area 4" });
  assert.equal((await manager.get("/reports?q=P101A")).items.length, 4);
  assert.deepEqual((await manager.get("/reports?q=MC08")).items, []);
});

async function problemWith(text) {
  const { body } = await employee.send("POST", "/reports", submission({ text }));
  return body.error?.fields[form.questions[0].id];
}

test("what cannot be seen neither blocks an answer nor passes for one", async () => {
  const { id, answers } = await report(employee, { text: "\0Loose\0 cable\vnear the door\u0007" });
  assert.equal(answers[0].value, "Loose cable\nnear the door");
  const comment = (text) => employee.send("POST", `/reports/${id}/comments`, { text });
  assert.equal((await comment("Still\0 there")).body.text, "Still there");
  for (const blank of ["\u200B", " \u200B\u2060\uFEFF ", "\u3164", "\u200E\0", "\uFE0F"]) {
    assert.equal(await problemWith(blank), await problemWith(" "));
    assert.equal((await comment(blank)).status, 422);
  }
});

test("a pile of marks is refused, while real writing and emoji are kept as typed", async () => {
  for (const pile of ["a" + "\u0301\u0316".repeat(15_950), "\u1100".repeat(99), "👩‍".repeat(40)]) {
    assert.match(await problemWith(pile), /too many accents or marks/);
  }
  const WRITING = [
    "👩🏽‍❤️‍💋‍👨🏿".repeat(2000),
    "🏴󠁧󠁢󠁷󠁬󠁳󠁿 ⚠️",
    "Tiếng Việt".normalize("NFD"),
    "र्त्स्न्य",
    "ཧྐྵྨླྺྼྻྂ",
    "می‌خواهم",
    "בְּרֵאשִׁ֖ית",
    "ພື້ນ\u200Bມື່ນ",
  ];
  for (const text of WRITING)
    assert.equal((await report(employee, { text })).answers[0].value, text);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { suggestWords } from "@osr/domain/board-words";
import { changeReport } from "../../src/reports/store.js";
import { createPlant } from "../support/plant.js";
import { SECRET, startBoard } from "./support.js";

test("a fix reaches everyone with only the handler's words and the chosen photo", async (t) => {
  const plant = await startBoard(t);
  const { otherEmployee, supervisor, photoStatus } = plant;
  assert.deepEqual(await plant.listed(otherEmployee), []);
  const report = await plant.send();
  const [chosen, other] = [await plant.addPhoto(report), await plant.addPhoto(report)];
  await plant.resolve(report);
  const { id } = await plant.post(report, { beforePhotoId: chosen });

  assert.deepEqual(await plant.listed(otherEmployee), [
    {
      ...{ id, state: "fixed", wordedAs: "fixed", title: "Wet floor", text: "A new seal" },
      ...{ category: "unsafe_condition", areaId: plant.warehouse.id, areaName: "Warehouse" },
      ...{ beforePhotoId: chosen, afterPhotoId: null, at: "2027-03-01T15:00:00.000Z" },
      ...{ meToo: false, reportId: null, voices: null },
    },
  ]);
  const { admin: foreigner } = await createPlant(plant.server, { domain: "south.example" });
  assert.deepEqual(await plant.listed(foreigner), []);
  assert.equal(await photoStatus(foreigner, chosen), 404);
  assert.equal(await photoStatus(otherEmployee, chosen), 200);
  assert.equal(await photoStatus(otherEmployee, other), 404);

  const edited = await supervisor.patch(`/board/${id}`, { beforePhotoId: other });
  assert.deepEqual([edited.title, edited.text], ["Wet floor", "A new seal"]);
  assert.equal(await photoStatus(otherEmployee, chosen), 404);
  await supervisor.delete(`/board/${id}`);
  assert.deepEqual(await plant.listed(otherEmployee), []);
  assert.equal(await photoStatus(otherEmployee, other), 404);
});

test("what may not go on the board is refused with its reason", async (t) => {
  const plant = await startBoard(t);
  const refusal = async (report, given) => {
    const body = { reportId: report.id, title: "Wet floor", ...given };
    const { error } = (await plant.manager.send("POST", "/board", body)).body;
    return Object.keys(error.fields ?? {})[0] ?? error.code;
  };
  const [report, rejected] = [await plant.send(), await plant.send()];
  await plant.move(plant.supervisor, rejected, { to: "rejected", note: "Not ours" });
  assert.equal(await refusal(rejected), "not_fixed");
  assert.equal(await refusal(await plant.send({ managementOnly: true })), "private");
  assert.equal(await refusal(report, { title: undefined }), "title");
  const afterPhotoId = await plant.addPhoto(rejected);
  assert.equal(await refusal(report, { afterPhotoId }), "afterPhotoId");
  await plant.post(report);
  assert.equal(await refusal(report), "already_posted");
});

test("an entry goes, with its photo, when its report becomes one for management only", async (t) => {
  const plant = await startBoard(t);
  const { supervisor } = plant;
  const report = await plant.send();
  const beforePhotoId = await plant.addPhoto(report);
  const { id } = await plant.post(report, { beforePhotoId });
  await supervisor.put(`/board/${id}/me-too`);
  const stored = await plant.stored(report);
  await plant.server.ctx.write(plant.org.id, (tx) =>
    changeReport(tx, stored, { managementOnly: true }),
  );
  assert.deepEqual(await plant.listed(plant.manager), []);
  assert.equal(await plant.photoStatus(supervisor, beforePhotoId), 404);
  const [{ kind, subject, entryId, areaName }] = (await supervisor.get("/notifications")).items;
  assert.deepEqual([kind, subject, entryId, areaName], ["board_removed", "", null, null]);
});

test("a hidden author's yes covers the photos that they saw, and can be taken back", async (t) => {
  const plant = await startBoard(t);
  const { employee, supervisor, otherEmployee } = plant;
  const report = await plant.send({ confidential: true });
  const [first, second] = [await plant.addPhoto(report), await plant.addPhoto(report)];
  const path = `/reports/${report.id}/board`;
  const answer = (agree, ...photoIds) => employee.put(`${path}/agreement`, { agree, photoIds });
  async function expectState(agreement, shown) {
    assert.equal((await supervisor.get(path)).agreement, agreement);
    const [{ beforePhotoId, afterPhotoId }] = await plant.listed(otherEmployee);
    assert.deepEqual([beforePhotoId, afterPhotoId].filter(Boolean), shown);
    for (const id of [first, second]) {
      assert.equal(await plant.photoStatus(otherEmployee, id), shown.includes(id) ? 200 : 404);
    }
  }

  const { id } = await plant.post(report, { beforePhotoId: first });
  await supervisor.patch(`/board/${id}`, { title: "Oily floor" });
  assert.deepEqual(await plant.news(employee), ["photo_request"]);
  await expectState("waiting", []);
  await supervisor.patch(`/board/${id}`, { afterPhotoId: second });
  await answer(true, first);
  await expectState("waiting", [first]);
  await answer(true, first, second);
  await expectState("agreed", [first, second]);
  await supervisor.patch(`/board/${id}`, { afterPhotoId: null });
  await answer(false);
  await supervisor.patch(`/board/${id}`, { afterPhotoId: second });
  await expectState("declined", []);
  assert.deepEqual(await plant.news(employee), ["photo_request", "photo_request"]);
});

test("one's own area comes first, across pages, and the filters narrow the list", async (t) => {
  const plant = await startBoard(t);
  const { warehouse, workshop, manager } = plant;
  for (const [index, area] of [warehouse, workshop, warehouse, workshop].entries()) {
    const report = await plant.send({ area });
    if (index === 0) await plant.resolve(report);
    await plant.post(report, { title: `Entry ${index}` }, manager);
    plant.server.clock.advance(1000);
  }
  async function order(person, query = "") {
    let seen = "";
    for (let cursor = ""; cursor !== null;) {
      const page = await person.get(`/board?limit=1&cursor=${cursor}${query}`);
      seen += page.items[0].title.at(-1);
      cursor = page.nextCursor;
    }
    return seen;
  }
  assert.equal(await order(plant.employee), "2031");
  assert.equal(await order(plant.otherEmployee), "3120");
  assert.equal(await order(manager), "3210");
  assert.equal(await order(manager, "&state=fixed"), "0");
  assert.equal(await order(manager, `&state=planned&areaId=${warehouse.id}`), "2");
});

test("suggested words leave out the author's name and whatever the author typed", async (t) => {
  const plant = await startBoard(t);
  const { employee, supervisor, colleague } = plant;
  const report = await plant.send();
  await employee.post(`/reports/${report.id}/comments`, { text: "Buy a drip tray, please" });
  const path = `/reports/${report.id}/actions`;
  const add = (title, { user }) =>
    supervisor.post(path, { title, ownerId: user.id, dueDate: "2027-03-05" });
  const dropped = await add("Dropped", colleague);
  for (const [title, owner, doneNote] of [
    [`${SECRET.slice(0, 20)}…`, colleague, "Elena was right"],
    ["Buy a drip tray", colleague, `They wrote: ${SECRET.toUpperCase()}!`],
    ["Replace the seal", employee, "I did it myself"],
    ["Clean the floor", colleague, "Degreased and dry."],
    ["Paint the walkway", colleague],
  ]) {
    const { id } = await add(title, owner);
    if (doneNote) await owner.patch(`/actions/${id}`, { status: "done", doneNote });
  }
  await supervisor.patch(`/actions/${dropped.id}`, { status: "cancelled", reason: "Not needed" });
  const words = suggestWords(await plant.read(supervisor, report), ({ title }) => `Next: ${title}`);
  assert.deepEqual(words, {
    title: "Replace the seal",
    text: "Degreased and dry.\nNext: Paint the walkway",
  });
});

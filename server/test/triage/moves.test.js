import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "../../src/time.js";
import { movesOf, START, startPlant } from "./support.js";

test("acceptance 6: rejecting needs a note, which the author then reads", async (t) => {
  const { report, employee, supervisor, move, read } = await startPlant(t);
  const sent = await report(employee);
  for (const note of [undefined, null, " \n "]) {
    const { status, body } = await move(supervisor, sent, { to: "rejected", note });
    assert.deepEqual([status, body.error.fields], [422, { note: "Write the reason" }]);
  }
  await move(supervisor, sent, { to: "rejected", note: " Not our site " });
  const { status, events } = await read(employee, sent);
  assert.equal(status, "rejected");
  assert.deepEqual([events[1].note, events[1].by.displayName], ["Not our site", "Sara Supervisor"]);
});

test("a dispute opens a round that only a new action can resolve", async (t) => {
  const plant = await startPlant(t);
  const { employee, supervisor, move, read } = plant;
  const sent = await plant.report(employee);
  await plant.resolve(sent);
  await employee.post(`/reports/${sent.id}/confirmation`);
  assert.equal((await move(employee, sent, { to: "in_review" })).status, 422);
  assert.equal((await move(supervisor, sent, { to: "in_review", note: "No" })).status, 403);

  const { body } = await move(employee, sent, { to: "in_review", note: "It still leaks" });
  assert.deepEqual([body.round, body.resolvedAt, body.confirmedAt], [2, null, null]);
  assert.ok((await plant.notified(supervisor, sent)).includes("dispute"));

  const action = await plant.addAction(sent);
  await supervisor.patch(`/actions/${action.id}`, { status: "cancelled", reason: "Wrong part" });
  assert.equal((await read(employee, sent)).status, "action_planned");
  await plant.resolve(sent);
  assert.deepEqual((await read(employee, sent)).steps, ["confirm", "dispute"]);
});

test("after 14 days a dispute is refused, saying what to do instead", async (t) => {
  const { server, employee, report, resolve, move } = await startPlant(t);
  const [inTime, late] = [await report(employee), await report(employee)];
  await resolve(inTime);
  await resolve(late);
  const dispute = { to: "in_review", note: "Back again" };
  server.clock.advance(14 * DAY);
  assert.equal((await move(employee, inTime, dispute)).status, 200);
  server.clock.advance(1);
  const { status, body } = await move(employee, late, dispute);
  assert.deepEqual([status, body.error.code], [409, "dispute_over"]);
});

test("confirming is the author's, and repeating it adds nothing", async (t) => {
  const { employee, supervisor, report, resolve } = await startPlant(t);
  const sent = await report(employee);
  const confirm = (person) => person.send("POST", `/reports/${sent.id}/confirmation`);
  assert.equal((await confirm(employee)).status, 409);
  await resolve(sent);
  await confirm(employee);
  assert.equal((await confirm(supervisor)).status, 403);
  const { body } = await confirm(employee);
  assert.deepEqual([body.status, body.confirmedAt], ["resolved", START]);
  assert.equal(body.entries.filter(({ kind }) => kind === "confirmed").length, 1);
});

test("a fix that did not work opens a linked report, which its author follows", async (t) => {
  const plant = await startPlant(t);
  const { employee, supervisor, manager, move, read } = plant;
  const sent = await plant.report(employee, { area: plant.warehouse, confidential: true });
  await plant.resolve(sent);
  const { body } = await move(manager, sent, { to: "closed", fixWorked: false, note: "Still wet" });
  assert.deepEqual([body.status, body.fixWorked], ["closed", false]);

  const next = await read(supervisor, body.links[0]);
  assert.deepEqual(
    [next.status, next.summary, next.areaName, next.author.displayName, next.actions],
    ["submitted", sent.summary, "Warehouse", "Name hidden", []],
  );
  assert.deepEqual(
    [next.events[0].by.displayName, next.events[0].note],
    ["Marta Manager", "Still wet"],
  );
  assert.deepEqual(
    next.links.map(({ id, relation }) => [id, relation]),
    [[sent.id, "earlier"]],
  );
  assert.equal((await read(employee, next)).mine, true);
  assert.deepEqual(await plant.notified(supervisor, next), ["new_report"]);
});

test("closing without an outcome, or with a good one, opens nothing", async (t) => {
  const { employee, supervisor, report, resolve, move } = await startPlant(t);
  for (const fixWorked of [undefined, true]) {
    const sent = await report(employee);
    await resolve(sent);
    const { body } = await move(supervisor, sent, { to: "closed", fixWorked });
    assert.deepEqual([body.fixWorked, body.links, body.resolvedAt], [fixWorked ?? null, [], START]);
  }
});

test("the first response is the first move or comment that is not the author's", async (t) => {
  const { server, employee, supervisor, report, move, stored } = await startPlant(t);
  const [sent, own] = [await report(employee), await report(supervisor)];
  const say = (person) => person.post(`/reports/${sent.id}/comments`, { text: "Any news?" });
  await say(employee);
  await move(supervisor, own, { to: "in_review" });
  const answeredAt = server.clock.advance(HOUR);
  await say(supervisor);
  server.clock.advance(HOUR);
  await move(supervisor, sent, { to: "in_review" });
  assert.equal((await stored(sent)).firstResponseAt, answeredAt);
  assert.equal((await stored(own)).firstResponseAt, null);
});

test("of racing triagers one wins, and the others get 409", async (t) => {
  const { employee, supervisor, manager, admin, report, move, read } = await startPlant(t);
  for (let round = 0; round < 5; round++) {
    const sent = await report(employee);
    const replies = await Promise.all([
      move(supervisor, sent, { to: "in_review" }),
      move(manager, sent, { to: "rejected", note: "Not a hazard" }),
      move(admin, sent, { to: "in_review" }),
    ]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
    const { status } = replies.find((reply) => reply.status === 200).body;
    assert.deepEqual(movesOf(await read(employee, sent)), [
      "draft>submitted",
      `submitted>${status}`,
    ]);
  }
});

test("a close racing a dispute and another close leaves one history", async (t) => {
  const { employee, supervisor, manager, report, resolve, move, read } = await startPlant(t);
  const sent = await report(employee);
  await resolve(sent);
  const replies = await Promise.all([
    move(supervisor, sent, { to: "closed", fixWorked: false }),
    move(manager, sent, { to: "closed", fixWorked: false }),
    move(employee, sent, { to: "in_review", note: "Not fixed" }),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  const { status, events, links } = await read(manager, sent);
  assert.deepEqual([events.length, links.length], [5, status === "closed" ? 1 : 0]);
});

test("two actions added at once, then finished at once, move the report once each way", async (t) => {
  const { employee, colleague, supervisor, manager, report, addAction, read } = await startPlant(t);
  const sent = await report(employee);
  const actions = await Promise.all(
    [supervisor, manager].map((by) => addAction(sent, colleague, by)),
  );
  await Promise.all(actions.map(({ id }) => colleague.patch(`/actions/${id}`, { status: "done" })));
  assert.deepEqual(movesOf(await read(employee, sent)), [
    "draft>submitted",
    "submitted>in_review",
    "in_review>action_planned",
    "action_planned>resolved",
  ]);
});

test("a move from a stale screen is refused rather than taken for another", async (t) => {
  const { supervisor, report, resolve, move } = await startPlant(t);
  const own = await report(supervisor);
  await resolve(own);
  const stale = { from: "submitted", to: "in_review", note: "Looking into it" };
  assert.equal((await move(supervisor, own, stale)).status, 409);
});

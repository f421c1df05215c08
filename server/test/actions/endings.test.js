import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { kindsOf, movesOf, openPlant } from "./support.js";

test("a cancellation that would resolve the report is known before, and can be held back", async (t) => {
  const { supervisor, colleague, newReport, assign, change, reload } = await openPlant(t);
  const report = await newReport();
  const [sign, guard] = [await assign(report), await assign(report)];
  const resolves = async (by) => (await by.get(`/actions/${guard.id}`)).cancellingResolves;
  assert.equal(await resolves(supervisor), false);
  await change(sign, { status: "done" });
  assert.deepEqual([await resolves(supervisor), await resolves(colleague)], [true, false]);

  const cancel = { status: "cancelled", mayResolve: false };
  await assert.rejects(change(guard, cancel), /409.*would_resolve/);
  const replacement = await assign(report);
  await change(guard, cancel);
  assert.equal((await reload(report)).status, "action_planned");
  await change(replacement, { status: "cancelled" });
  assert.equal((await reload(report)).status, "resolved");
});

test("checked, no fix needed", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, employee, colleague, newReport, assign, change, reload } = plant;
  const [report, copy] = [await newReport(), await plant.report(colleague)];
  const move = (by, body) => by.post(`/reports/${report.id}/status`, body);
  const check = (body) => supervisor.send("POST", `/reports/${report.id}/no-fix`, body);
  const note = "Measured at 70 dB";
  async function fixedFor(author) {
    const { resolved, closed, fixFailed, noFix } = await author.get("/reports/counts?mine=true");
    return resolved + closed - fixFailed - noFix;
  }
  await supervisor.post(`/reports/${copy.id}/duplicate`, { originalId: report.id });

  await t.test("it needs a review and a note, and resolves by the usual moves", async () => {
    assert.equal((await check({ note })).status, 409);
    await move(supervisor, { to: "in_review" });
    assert.equal((await check({ note: " " })).status, 422);
    const body = { note, clientId: randomUUID() };
    assert.deepEqual([(await check(body)).status, (await check(body)).status], [201, 200]);
    const seen = await employee.get(`/reports/${report.id}`, undefined, {
      "accept-language": "es",
    });
    assert.deepEqual(movesOf(seen), ["submitted", "in_review", "action_planned", "resolved"]);
    assert.deepEqual(
      seen.actions.map(({ title, status, noFix, doneNote }) => [title, status, noFix, doneNote]),
      [["Revisado, no requiere solución", "done", true, note]],
    );
  });

  await t.test("nobody is told of a fix, and no figure counts one", async () => {
    assert.deepEqual((await kindsOf(employee)).slice(-1), ["no_fix"]);
    assert.deepEqual(await kindsOf(colleague), ["duplicate", "original_no_fix"]);
    assert.equal(await fixedFor(employee), 0);
    await plant.report(colleague);
    const { actionsOnTime, byControlLevel, patterns } = await supervisor.get("/analytics");
    assert.deepEqual([actionsOnTime.of, patterns], [0, []]);
    assert.ok(byControlLevel.every(({ count }) => count === 0));
  });

  await t.test("its author can dispute it, and a real fix then counts", async () => {
    assert.equal((await move(employee, { to: "in_review", note: "Try at night" })).noFix, false);
    const action = await assign(report);
    assert.equal((await check({ note })).status, 409);
    await change(action, { status: "done" });
    assert.equal(await fixedFor(employee), 1);
  });

  await t.test(
    "it ends a report whose actions were cancelled, and closing makes no fix of it",
    async () => {
      const other = await newReport();
      await change(await assign(other), { status: "cancelled" });
      await supervisor.post(`/reports/${other.id}/no-fix`, { note });
      await supervisor.post(`/reports/${other.id}/status`, { to: "closed", fixWorked: true });
      const { status, noFix, needsAction } = await reload(other);
      assert.deepEqual([status, noFix, needsAction], ["closed", true, false]);
      assert.equal(await fixedFor(employee), 1);
      assert.equal((await supervisor.get("/analytics")).fixesWorked.of, 0);
    },
  );
});

test("an owner is told what changed and why, also when the action goes to someone else", async (t) => {
  const { colleague, otherEmployee, newReport, assign, change } = await openPlant(t);
  const action = await assign(await newReport());
  const newsOf = async (person) =>
    (await person.get("/notifications")).items.map((item) =>
      ["kind", "subject", "changed", "dueDate", "reason"].map((name) => item[name]),
    );
  await change(action, { dueDate: "2027-03-20", description: "Size 4", reason: "Parts are late" });
  await change(action, { dueDate: "2027-03-22" });
  assert.deepEqual((await newsOf(colleague)).slice(0, 2), [
    ["action_changed", "Replace the seal", ["dueDate"], "2027-03-22", null],
    [
      "action_changed",
      "Replace the seal",
      ["description", "dueDate"],
      "2027-03-20",
      "Parts are late",
    ],
  ]);

  await change(action, { ownerId: otherEmployee.user.id, title: "New pump", reason: "On leave" });
  assert.deepEqual(await newsOf(colleague), [
    ["action_withdrawn", "Replace the seal", [], null, "On leave"],
  ]);
  await change(action, { status: "cancelled", reason: "Machine sold" });
  assert.deepEqual(await newsOf(otherEmployee), [
    ["action_cancelled", "New pump", [], "2027-03-22", "Machine sold"],
    ["assignment", "New pump", [], "2027-03-22", "On leave"],
  ]);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { hireWorker } from "../accounts/helpers.js";
import { listen } from "../notifications/listen.js";
import { assertSame, observe } from "../triage/comparison.js";
import { SECRET, startBoard } from "./support.js";

/** A plan on the board, followed by someone who may not read its report. */
async function startFollowed(t) {
  const plant = await startBoard(t);
  const report = await plant.send();
  const { id } = await plant.post(report);
  const path = `/board/${id}`;
  await plant.otherEmployee.put(`${path}/me-too`);
  return { ...plant, report, path, follower: plant.otherEmployee };
}

test("Me too counts once, makes no report, and only handlers get the count", async (t) => {
  const { follower, supervisor, otherSupervisor, colleague, manager, path, server } =
    await startFollowed(t);
  const live = await listen(t, server, supervisor);
  await follower.put(`${path}/me-too`);
  await colleague.put(`${path}/me-too`);
  await live.hears("board");
  const seenBy = async (person) => {
    const { meToo, voices } = await person.get(path);
    return [meToo, voices];
  };
  assert.deepEqual(await seenBy(supervisor), [false, 2]);
  assert.deepEqual(await seenBy(otherSupervisor), [false, null]);
  assert.deepEqual(await seenBy(follower), [true, null]);
  assert.equal((await manager.get("/reports")).items.length, 1);
  await follower.delete(`${path}/me-too`);
  assert.deepEqual(await seenBy(follower), [false, null]);
  assert.deepEqual(await seenBy(supervisor), [false, 1]);
});

test("a follower hears of the fix and of its dispute, in the entry's words only", async (t) => {
  const { follower, report, path, ...plant } = await startFollowed(t);
  const live = await listen(t, plant.server, follower);
  await plant.resolve(report);
  await Promise.all([live.hears("board"), live.hears("notifications")]);
  const { id, state, wordedAs } = await follower.get(path);
  assert.deepEqual([state, wordedAs], ["fixed", "planned"]);
  const { items } = await follower.get("/notifications");
  assert.deepEqual(
    items.map(({ kind, subject, entryId }) => [kind, subject, entryId]),
    [["board_fixed", "Wet floor", id]],
  );
  assert.doesNotMatch(JSON.stringify(items), RegExp(`${SECRET}|Elena`));
  assert.deepEqual(await follower.get("/notifications/unread"), { count: 1 });
  assert.equal((await plant.colleague.send("PUT", `${path}/me-too`)).status, 409);

  assert.equal((await plant.supervisor.patch(path, { text: "Sealed" })).wordedAs, "fixed");
  await plant.move(plant.employee, report, { to: "in_review", note: "Still wet" });
  assert.deepEqual(await plant.listed(follower, "?state=fixed"), []);
  assert.deepEqual(await plant.news(follower), ["board_reopened", "board_fixed"]);
});

test("after a fix that did not work, the entry follows the new report", async (t) => {
  const { follower, report, path, supervisor, ...plant } = await startFollowed(t);
  await supervisor.patch(path, { beforePhotoId: await plant.addPhoto(report) });
  await plant.resolve(report);
  const closed = await plant.move(supervisor, report, { to: "closed", fixWorked: false });
  const [next] = closed.body.links;
  const { state, reportId, beforePhotoId } = await supervisor.get(path);
  assert.deepEqual([state, reportId, beforePhotoId], ["planned", next.id, null]);
  await plant.resolve(next);
  assert.deepEqual(await plant.news(follower), ["board_fixed", "board_reopened", "board_fixed"]);
});

test("when its report is a duplicate, its voices join those of the original", async (t) => {
  const { follower, report, supervisor, colleague, ...plant } = await startFollowed(t);
  const original = await plant.send();
  const { id } = await plant.post(original);
  for (const person of [follower, plant.manager]) await person.put(`/board/${id}/me-too`);
  await colleague.put(`${plant.path}/me-too`);
  await supervisor.post(`/reports/${report.id}/duplicate`, { originalId: original.id });
  const listed = await plant.listed(supervisor);
  assert.deepEqual(
    listed.map((entry) => [entry.id, entry.voices]),
    [[id, 3]],
  );
  await plant.resolve(original);
  assert.deepEqual(await plant.news(follower), ["board_fixed"]);
});

test("followers are told when no fix is coming, and when the entry is taken down", async (t) => {
  const { follower, report, supervisor, path, ...plant } = await startFollowed(t);
  await plant.move(supervisor, report, { to: "rejected", note: "It is water" });
  assert.deepEqual(await plant.listed(follower), []);
  assert.equal((await follower.get(path)).state, "ended");
  const { id } = await plant.post(await plant.send());
  await follower.put(`/board/${id}/me-too`);
  await supervisor.delete(`/board/${id}`);
  assert.deepEqual(await plant.news(follower), ["board_removed", "board_ended"]);
});

test("the count stays when a follower is deactivated, deleted or reset", async (t) => {
  const { follower, colleague, admin, server, path, warehouse } = await startFollowed(t);
  const person = { workerId: "1020304", displayName: "Wilson", areaIds: [warehouse.id] };
  const worker = await hireWorker(server, admin, { ...person, role: "employee" });
  for (const each of [colleague, worker]) await each.put(`${path}/me-too`);
  await admin.patch(`/users/${colleague.user.id}`, { active: false });
  await follower.post("/me/deletion");
  const intruder = await worker.reset();
  assert.equal((await intruder.get(path)).meToo, false);
  assert.equal((await admin.get(path)).voices, 3);
});

test("no route, mail or signal shows who said Me too", async (t) => {
  const readers = ["admin", "supervisor", "employee"];
  const play = (who) => async (plant, scenes) => {
    const { supervisor, form, warehouse } = plant;
    const report = await plant.report(plant.employee);
    const entry = await supervisor.post("/board", { reportId: report.id, title: "Wet floor" });
    await plant[who].put(`/board/${entry.id}/me-too`);
    await scenes.endScene();
    await supervisor.post(`/reports/${report.id}/spot-fix`, { title: "Mopped up" });
    await scenes.endScene();
    const none = { actions: [], photos: [], courses: [], imports: [] };
    const known = { reports: [report], board: [entry], templates: [form], areas: [warehouse] };
    await scenes.look({ ...none, ...known });
  };
  const seen = await Promise.all(
    ["colleague", "otherEmployee"].map((who) => observe(t, readers, play(who))),
  );
  assertSame(seen, [/^supervisor \/board 200 .*"voices":1/, /^supervisor live .*"board"/]);
});

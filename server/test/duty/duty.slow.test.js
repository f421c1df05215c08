import assert from "node:assert/strict";
import { test } from "node:test";
import { stampOf } from "@osr/domain/live";
import fc from "fast-check";
import { listen } from "../notifications/listen.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { assertSame, observe, recordsOf } from "../triage/comparison.js";

const idOf = (person) => person?.user.id ?? null;

/** `partner` is Warehouse's second supervisor. It is 10:00 on 5 March in the plant. */
async function start(t) {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z", rateLimit: false });
  const plant = await createPlant(server);
  const partner = await plant.invite("partner", "supervisor", [plant.warehouse], "Pablo Partner");
  const review = (by, { id }) => by.post(`/reports/${id}/status`, { to: "in_review" });
  return {
    ...plant,
    server,
    partner,
    review,
    held: async (by, given) => review(by, await plant.report(plant.employee, given)),
    handlerOf: async ({ id }) => (await plant.admin.get(`/reports/${id}`)).handler?.id ?? null,
  };
}

const hand = (by, { id }, to, more) =>
  by.send("PUT", `/reports/${id}/handler`, { handlerId: idOf(to), ...more });

const kindsFor = async (person, { id }) =>
  (await person.get("/notifications")).items
    .filter(({ reportId }) => reportId === id)
    .map(({ kind }) => kind);

test("whoever starts the review has the report, until it is handed on or closed", async (t) => {
  const { supervisor, partner, manager, employee, held, handlerOf } = await start(t);
  const report = await held(supervisor);
  const path = `/reports/${report.id}`;
  assert.equal((await employee.get(path)).handler.displayName, "Sara Supervisor");

  const { body } = await hand(supervisor, report, manager, { from: idOf(supervisor) });
  assert.equal(body.entries.at(-1).data.owner.displayName, "Marta Manager");
  assert.equal((await hand(partner, report, partner, { from: idOf(supervisor) })).status, 409);
  await employee.post(`${path}/comments`, { text: "Any news?" });
  assert.deepEqual(await kindsFor(manager, report), ["comment", "handed_on"]);

  await partner.post(`${path}/spot-fix`, { title: "Wiped up" });
  assert.equal(await handlerOf(report), idOf(manager));
  await partner.post(`${path}/status`, { to: "closed" });
  assert.equal(await handlerOf(report), null);
  assert.equal((await hand(partner, report, partner)).status, 409);
});

test("a report goes only to someone who handles it", async (t) => {
  const { supervisor, otherSupervisor, colleague, manager, admin, held } = await start(t);
  const [ordinary, forManagement] = [
    await held(manager),
    await held(manager, { managementOnly: true }),
  ];
  for (const to of [otherSupervisor, colleague]) {
    assert.equal((await hand(manager, ordinary, to)).status, 422);
  }
  assert.equal((await hand(manager, forManagement, supervisor)).status, 422);
  assert.equal((await hand(manager, forManagement, admin)).status, 200);
});

const LOSSES = {
  "is deactivated": (p) => p.admin.patch(`/users/${idOf(p.supervisor)}`, { active: false }),
  "is demoted": (p) => p.admin.patch(`/users/${idOf(p.supervisor)}`, { role: "employee" }),
  "loses the area": (p) => p.admin.patch(`/users/${idOf(p.supervisor)}`, { areaIds: [] }),
  "deletes their account": (p) => p.supervisor.post("/me/deletion"),
};
for (const [name, lose] of Object.entries(LOSSES)) {
  test(`a handler who ${name} no longer has the report, and the others are told`, async (t) => {
    const plant = await start(t);
    const [report, kept] = [await plant.held(plant.supervisor), await plant.held(plant.partner)];
    await lose(plant);
    assert.equal(await plant.handlerOf(report), null);
    assert.equal(await plant.handlerOf(kept), idOf(plant.partner));
    assert.deepEqual(await kindsFor(plant.partner, report), ["handler_left", "new_report"]);
  });
}

test("routing a report frees it only if it leaves its handler's areas", async (t) => {
  const { supervisor, manager, workshop, held, handlerOf } = await start(t);
  const reports = [await held(supervisor), await held(manager)];
  for (const { id } of reports) await manager.patch(`/reports/${id}`, { areaId: workshop.id });
  assert.deepEqual(await Promise.all(reports.map(handlerOf)), [null, idOf(manager)]);
});

test("lists, searches and counts by handler and form agree with the reports themselves", async (t) => {
  const plant = await start(t);
  const { manager, supervisor, partner, admin } = plant;
  const forms = [plant.form, await plant.addForm("Forklift", "unsafe_condition")];
  const story = fc.record({
    template: fc.constantFrom(...forms),
    area: fc.constantFrom(plant.warehouse, plant.workshop, undefined),
    managementOnly: fc.constantFrom(false, false, true),
    reviewed: fc.boolean(),
    to: fc.constantFrom(manager, supervisor, partner, undefined),
  });
  for (const { reviewed, to, ...given } of fc.sample(story, { seed: 18, numRuns: 80 })) {
    const report = await plant.report(admin, given);
    if (reviewed) await plant.review(manager, report);
    await hand(manager, report, to);
  }
  for (const reader of [manager, supervisor]) {
    const list = async (query) =>
      (await reader.get(`/reports?limit=100&inbox=true&${query}`)).items;
    const all = await list("");
    for (const [handler, holder] of [["me", idOf(reader)], ["nobody", null], []]) {
      for (const templateId of [forms[1].id, undefined]) {
        const query = new URLSearchParams({
          ...(handler && { handler }),
          ...(templateId && { templateId }),
        });
        const expected = all
          .filter((report) => !handler || (report.handler?.id ?? null) === holder)
          .filter((report) => !templateId || report.templateId === templateId);
        assert.ok(expected.length > 0, `${query} has something to find`);
        assert.deepEqual(await list(query), expected);
        assert.deepEqual(await list(`${query}&q=oil`), expected);
        const counts = await reader.get(`/reports/counts?inbox=true&${query}`);
        for (const [status, count] of Object.entries(counts)) {
          assert.equal(count, expected.filter((report) => report.status === status).length);
        }
      }
    }
  }
});

test("having a hidden report does not show that one wrote it", async (t) => {
  const play =
    (author) =>
    async (plant, { look }) => {
      const { supervisor, manager, admin, warehouse } = plant;
      const report = await plant.report(plant[author], { confidential: true, area: warehouse });
      await supervisor.post(`/reports/${report.id}/status`, { to: "in_review" });
      const records = recordsOf(plant, { reports: [report] });
      const seeAll = () => look(records, { only: /^\/(reports|handlers|notif)/ });
      await seeAll();
      await hand(supervisor, report, manager);
      assert.equal((await hand(manager, report, supervisor)).status, 200);
      await seeAll();
      await admin.post(`/users/${idOf(supervisor)}/handover`, { toId: idOf(manager) });
      await seeAll();
    };
  const seen = [];
  for (const author of ["supervisor", "employee"]) {
    seen.push(await observe(t, ["manager", "admin"], play(author)));
  }
  assertSame(seen, [/"handler":\{"id":"supervisor"/, /handed_on/]);
});

test("a cover starts and ends by the plant's calendar, on open apps too", async (t) => {
  const plant = await start(t);
  const { server, supervisor, otherSupervisor: cover, employee } = plant;
  const days = { from: "2026-03-06", to: "2026-03-07" };
  await supervisor.post("/covers", { userId: idOf(supervisor), coverId: idOf(cover), ...days });
  const earlier = await plant.report(employee);
  const secret = await plant.report(employee, { managementOnly: true });
  const statusOf = async ({ id }) => (await cover.send("GET", `/reports/${id}`)).status;
  const stamp = async () => stampOf(await cover.get("/me"));
  async function hearsOfTheTurn() {
    const { socket } = await listen(t, server, cover);
    const restarted = new Promise((resolve) => socket.once("disconnect", resolve));
    await server.runJobs();
    await restarted;
  }

  server.clock.set("2026-03-06T04:59:59Z");
  const ownStamp = await stamp();
  assert.equal(await statusOf(earlier), 404);
  server.clock.set("2026-03-06T05:00:00Z");
  assert.deepEqual([await statusOf(earlier), await statusOf(secret)], [200, 404]);
  assert.notEqual(await stamp(), ownStamp);
  await hearsOfTheTurn();
  const during = await plant.report(employee);
  assert.deepEqual(await kindsFor(cover, during), ["new_report"]);
  await plant.review(cover, during);

  server.clock.set("2026-03-08T04:59:59Z");
  await server.runJobs();
  assert.equal(await plant.handlerOf(during), idOf(cover));
  server.clock.set("2026-03-08T05:00:00Z");
  assert.equal(await statusOf(during), 404);
  assert.equal(await stamp(), ownStamp);
  assert.deepEqual(await kindsFor(cover, during), []);
  await hearsOfTheTurn();
  assert.equal(await plant.handlerOf(during), null);
  assert.deepEqual((await supervisor.get("/covers")).items, []);
});

test("a cover follows the absent person's own areas, and ends if they leave", async (t) => {
  const plant = await start(t);
  const { admin, supervisor, otherSupervisor, employee } = plant;
  const third = await plant.invite("third", "supervisor", []);
  const ask = (user, cover, days) =>
    admin.send("POST", "/covers", {
      ...{ userId: idOf(user), coverId: idOf(cover), from: "2026-03-05", to: "2026-03-05" },
      ...days,
    });
  const refusals = [
    [await ask(supervisor, employee), "coverId"],
    [await ask(supervisor, supervisor), "coverId"],
    [await ask(third, supervisor), "userId"],
    [await ask(supervisor, third, { from: "2026-03-06" }), "to"],
    [await ask(supervisor, third, { from: "2026-03-01", to: "2026-03-04" }), "to"],
  ];
  for (const [{ body }, field] of refusals)
    assert.deepEqual(Object.keys(body.error.fields), [field]);

  await ask(supervisor, otherSupervisor);
  await ask(otherSupervisor, third);
  const report = await plant.held(otherSupervisor);
  assert.equal((await third.send("GET", `/reports/${report.id}`)).status, 404);
  await admin.patch(`/users/${idOf(supervisor)}`, { areaIds: [] });
  assert.equal(await plant.handlerOf(report), null);
  await admin.patch(`/users/${idOf(otherSupervisor)}`, { active: false });
  assert.deepEqual((await admin.get("/covers")).items, []);
});

test("a handover moves actions, courses and reports, and frees what the other cannot have", async (t) => {
  const plant = await start(t);
  const { admin, manager, partner, employee } = plant;
  const task = { title: "Put it right", ownerId: idOf(manager) };
  const [ordinary, secret] = [
    await plant.held(manager),
    await plant.held(manager, { managementOnly: true }),
  ];
  await admin.post(`/reports/${ordinary.id}/actions`, { ...task, dueDate: "2026-03-20" });
  const need = await plant.report(employee, {
    template: await plant.addForm("Training", "training_need"),
  });
  const course = await admin.post("/training/courses", {
    ...task,
    date: "2026-03-20",
    reportIds: [need.id],
  });
  const workload = (person) => admin.get(`/workload?userId=${idOf(person)}`);
  const handOver = (to) =>
    admin.send("POST", `/users/${idOf(manager)}/handover`, { toId: idOf(to) });
  assert.deepEqual(await workload(manager), { actions: 1, courses: 1, reports: 2 });

  await admin.patch(`/users/${idOf(employee)}`, { active: false });
  for (const to of [manager, employee]) assert.ok((await handOver(to)).body.error.fields.toId);
  const moved = { actions: 1, courses: 1, reports: 1 };
  assert.deepEqual((await handOver(partner)).body, { ...moved, released: 1 });
  assert.deepEqual(await workload(partner), moved);
  assert.deepEqual(await workload(manager), { actions: 0, courses: 0, reports: 0 });
  assert.equal(await plant.handlerOf(secret), null);
  assert.equal(
    (await partner.get(`/training/courses/${course.id}`)).actions[0].ownerId,
    idOf(partner),
  );
  assert.deepEqual(await kindsFor(partner, ordinary), ["assignment", "handed_on", "new_report"]);
});

test("deactivating several people can hand their work to one who stays", async (t) => {
  const { admin, supervisor, partner, employee, held, handlerOf } = await start(t);
  const report = await held(supervisor);
  const task = { title: "Put it right", ownerId: idOf(employee), dueDate: "2026-03-20" };
  const action = await admin.post(`/reports/${report.id}/actions`, task);
  const userIds = [supervisor, employee].map(idOf);
  const deactivate = (heir) =>
    admin.send("POST", "/users/deactivations", { userIds, toId: idOf(heir) });

  assert.deepEqual(Object.keys((await deactivate(employee)).body.error.fields), ["toId"]);
  const withLastAdmin = { userIds: [...userIds, idOf(admin)], toId: idOf(partner) };
  assert.equal((await admin.send("POST", "/users/deactivations", withLastAdmin)).status, 409);
  assert.equal(await handlerOf(report), idOf(supervisor));
  assert.equal((await deactivate(partner)).status, 204);
  assert.equal(await handlerOf(report), idOf(partner));
  assert.equal((await admin.get(`/actions/${action.id}`)).ownerId, idOf(partner));
  assert.equal((await employee.send("GET", "/me")).status, 403);
});

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addPoster, enterAsGuest, routesOpenTo } from "./support.js";

async function start(t) {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z" });
  const plant = await createPlant(server);
  const key = await addPoster(plant);
  return { server, plant, key, guest: await enterAsGuest(server, key) };
}

const codeOf = async (sending) => (await sending).body.error?.code;

test("guest reports are off until an admin switches them on", async (t) => {
  const server = await startServer(t);
  const { admin, warehouse } = await createPlant(server);
  const { key } = await admin.post("/posters", { areaId: warehouse.id });
  assert.equal((await admin.get("/me")).org.guestReports, false);
  assert.equal(await codeOf(server.guest.send("POST", "/auth/guest", { key })), "poster_closed");

  await admin.patch("/org", { guestReports: true });
  assert.deepEqual(await server.guest.get(`/auth/guest?key=${key}`), {
    orgName: "Plant North",
    areaName: "Warehouse",
  });
  const { user, refreshToken } = await enterAsGuest(server, key);
  assert.equal(user.guest, true);
  assert.equal((await server.guest.post("/auth/refresh", { refreshToken })).userId, user.id);
});

test("a guest's session is closed to every route but those for one's own reports", async (t) => {
  const { guest } = await start(t);
  assert.deepEqual(await routesOpenTo(guest), [
    ...["GET /areas", "GET /me", "GET /notifications", "GET /notifications/unread"],
    ...["GET /photos/{id}", "GET /reports", "GET /reports/counts", "GET /reports/{id}"],
    "GET /reports/{id}/board",
    ...["GET /templates", "POST /me/deletion", "POST /me/sending-pass"],
    ...["POST /notifications/read", "POST /reports"],
    ...["appeal", "comments", "confirmation", "pass-on/agreement", "pass-on/refusal", "status"].map(
      (step) => `POST /reports/{id}/${step}`,
    ),
    ...[
      "PUT /me/poster",
      "PUT /reports/{id}/board/agreement",
      "PUT /reports/{id}/photos/{clientId}",
    ],
  ]);
});

test("a guest follows a report to its fix, and learns nobody's name or id", async (t) => {
  const { server, plant, key, guest } = await start(t);
  const { supervisor, colleague, employee } = plant;
  const others = [employee, await enterAsGuest(server, key)].map((one) => plant.report(one));
  for (const { id } of await Promise.all(others)) {
    assert.equal((await guest.send("GET", `/reports/${id}`)).status, 404);
  }
  const { id, areaName } = await plant.report(guest);
  assert.equal(areaName, "Warehouse");
  await supervisor.post(`/reports/${id}/comments`, { text: "Which aisle?" });
  await guest.post(`/reports/${id}/comments`, { text: "Aisle 4" });
  const fix = { title: "Clean up", ownerId: colleague.user.id, dueDate: "2026-03-06" };
  const action = await supervisor.post(`/reports/${id}/actions`, fix);
  await colleague.patch(`/actions/${action.id}`, { status: "done", doneNote: "Dry now" });
  await guest.post(`/reports/${id}/confirmation`);

  const paths = ["/me", "/reports", `/reports/${id}`, "/notifications", "/reports/counts"];
  const seen = await Promise.all(paths.map((path) => guest.get(path)));
  const [, list, detail, news, counts] = seen;
  assert.deepEqual(
    list.items.map((report) => report.id),
    [id],
  );
  assert.deepEqual(
    detail.comments.map(({ author }) => author.displayName),
    ["Staff", "Guest"],
  );
  assert.equal(detail.actions[0].ownerLeft, false);
  assert.ok(news.items.some(({ kind }) => kind === "comment"));
  assert.deepEqual([counts.submitted, counts.resolved], [0, 1]);
  for (const { user } of [supervisor, colleague, employee, plant.admin]) {
    assert.doesNotMatch(JSON.stringify(seen), RegExp(`${user.id}|${user.displayName}`));
  }
});

test("a name goes with one report only, and nothing connects it with the guest's others", async (t) => {
  const { plant, guest } = await start(t);
  const name = { guestName: "Ana Ruiz", guestCompany: "Acme" };
  const sent = [];
  for (const given of [{}, name, { ...name, confidential: true, area: plant.warehouse }]) {
    sent.push((await plant.report(guest, given)).id);
  }
  const seen = await Promise.all(sent.map((id) => plant.supervisor.get(`/reports/${id}`)));
  const names = ["Guest", "Ana Ruiz, Acme (guest)", "Name hidden"];
  assert.deepEqual(
    seen.map((report) => [
      report.guest,
      report.author.displayName,
      report.events[0].by.displayName,
    ]),
    names.map((shown) => [true, shown, shown]),
  );
  assert.ok(!JSON.stringify(seen).includes(guest.user.id));
  const register = String(await plant.admin.get("/exports/reports.csv"));
  assert.deepEqual(
    register.match(/Guest|Name hidden|Ana Ruiz, Acme \(guest\)/g).sort(),
    names.sort(),
  );

  const members = await plant.report(plant.employee, name);
  assert.deepEqual([members.guest, members.author.displayName], [false, "Elena Employee"]);
});

test("guests are in no list of people, no reminder and no figure of participation", async (t) => {
  async function figuresOf(withGuest) {
    const server = await startServer(t, { at: "2026-03-05T15:00:00Z" });
    const plant = await createPlant(server);
    const { admin, warehouse, form } = plant;
    await admin.post("/schedules", {
      templateId: form.id,
      areaIds: [],
      rule: "daily",
      hourLocal: 9,
    });
    const guest = withGuest && (await enterAsGuest(server, await addPoster(plant)));
    server.clock.advance(DAY);
    await server.runJobs();
    await plant.report(plant.employee);
    if (guest) await plant.report(guest);
    const { total, participation } = await admin.get("/analytics");
    assert.equal(total, withGuest ? 2 : 1);
    const names = async (path) => (await admin.get(path)).items.map((one) => one.displayName);
    const { members } = await admin.get(`/areas/${warehouse.id}/dependents`);
    assert.ok(participation && members);
    const [users, listed] = [await names("/users"), await names("/members")];
    const anonymous = JSON.stringify({ participation, members }).replace(/"[\da-f-]{36}"/g, "id");
    return { users, listed, anonymous };
  }
  assert.deepEqual(await figuresOf(true), await figuresOf(false));
});

test("a guest cannot be given a role, an action or a report", async (t) => {
  const { plant, guest } = await start(t);
  const { admin } = plant;
  const { id } = await plant.report(guest);
  const action = { title: "Clean up", ownerId: guest.user.id, dueDate: "2026-03-06" };
  const replies = [
    await admin.send("PATCH", `/users/${guest.user.id}`, { role: "manager" }),
    await admin.send("POST", `/users/${guest.user.id}/activation`),
    await admin.send("POST", `/reports/${id}/actions`, action),
    await admin.send("POST", "/reports", plant.submission({ onBehalfOfId: guest.user.id })),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [404, 404, 422, 422],
  );
});

for (const [what, close] of Object.entries({
  "withdrawing a key": ({ admin }, key) => admin.delete(`/posters/${key}`),
  "switching guest reports off": ({ admin }) => admin.patch("/org", { guestReports: false }),
})) {
  test(`${what} stops new guests and new reports, and leaves the replies`, async (t) => {
    const { server, plant, key, guest } = await start(t);
    const first = plant.submission();
    const { id } = await guest.post("/reports", first);
    await close(plant, key);

    const later = plant.submission();
    const refused = [
      server.guest.send("POST", "/auth/guest", { key }),
      guest.send("POST", "/reports", later),
      guest.send("POST", `/reports/${id}/comments`, { text: "More", clientId: randomUUID() }),
    ];
    assert.deepEqual(await Promise.all(refused.map(codeOf)), Array(3).fill("poster_closed"));
    assert.equal((await guest.post("/reports", first)).id, id, "a lost reply is given again");

    await guest.put("/me/poster", { key: await addPoster(plant, plant.workshop) });
    assert.equal((await guest.post("/reports", later)).areaName, "Workshop");
    assert.equal((await guest.get("/reports")).items.length, 2);
  });
}

test("another organisation's poster does not move a guest", async (t) => {
  const { server, guest } = await start(t);
  const key = await addPoster(await createPlant(server, { domain: "south.example" }));
  assert.equal(await codeOf(guest.send("PUT", "/me/poster", { key })), "poster_closed");
});

test("a guest who sent nothing is removed once the session is gone", async (t) => {
  const { server, plant, key, guest } = await start(t);
  const [author, staying] = [await enterAsGuest(server, key), await enterAsGuest(server, key)];
  await plant.report(author);
  for (const { refreshToken } of [guest, author]) {
    await server.guest.post("/auth/sign-out", { refreshToken });
  }
  server.clock.advance(2 * DAY);
  await server.runJobs();
  const left = server.ctx.db.selectFrom("users").select("id").where("guestKey", "=", key);
  assert.deepEqual(
    await left.orderBy("id").execute(),
    [author, staying].map(({ user }) => ({ id: user.id })),
  );
});

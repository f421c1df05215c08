import assert from "node:assert/strict";
import { test } from "node:test";
import { startWithSites } from "./support.js";

const labels = async (client) => (await client.get("/areas")).items.map(({ label }) => label);
const ids = ({ items }) => items.map(({ id }) => id);

test("an area's name is unique within its site, and shows the site only while it repeats", async (t) => {
  const { admin, employee, north, south, southStore, warehouse, report } = await startWithSites(t);
  assert.deepEqual([southStore.name, southStore.siteId], ["Warehouse", south.id]);
  assert.deepEqual(await labels(admin), ["Warehouse (North)", "Warehouse (South)", "Workshop"]);
  const sent = await report(employee, { area: warehouse });
  assert.equal(sent.areaName, "Warehouse (North)");

  const again = await admin.send("POST", "/areas", { name: "warehouse", siteId: south.id });
  assert.deepEqual([again.status, Object.keys(again.body.error.fields)], [409, ["name"]]);
  const moved = await admin.send("PATCH", `/areas/${southStore.id}`, { siteId: north.id });
  assert.equal(moved.status, 409);

  await admin.patch(`/sites/${north.id}`, { name: "Harbour" });
  assert.equal((await admin.get(`/reports/${sent.id}`)).areaName, "Warehouse (Harbour)");
  await admin.patch(`/areas/${southStore.id}`, { name: "Store" });
  assert.deepEqual(await labels(admin), ["Store", "Warehouse", "Workshop"]);
});

test("a site's supervisor handles and is told of each of its areas, also later ones", async (t) => {
  const plant = await startWithSites(t);
  const { admin, employee, manager, otherSupervisor: sam, south, report } = plant;
  await admin.patch(`/users/${sam.user.id}`, { areaIds: [], siteIds: [south.id] });
  const yard = await admin.post("/areas", { name: "Yard", siteId: south.id });
  const sent = await report(employee, { area: yard });
  await report(employee, { area: plant.workshop });
  assert.deepEqual(ids(await sam.get("/reports?inbox=true")), [sent.id]);
  const told = async (client) => (await client.get("/notifications")).items.map((n) => n.reportId);
  assert.deepEqual(await told(sam), [sent.id]);
  assert.ok(!(await told(manager)).includes(sent.id));

  const dropped = [];
  plant.server.ctx.events.on("userChanged", (id) => dropped.push(id));
  await admin.patch(`/areas/${yard.id}`, { siteId: plant.north.id });
  assert.equal((await sam.send("GET", `/reports/${sent.id}`)).status, 404);
  assert.deepEqual(dropped, [sam.user.id]);
});

test("actions, figures and exports take a site, and no site of another organisation", async (t) => {
  const plant = await startWithSites(t);
  const { admin, employee, supervisor, north, south, report } = plant;
  const task = { title: "Mend it", ownerId: employee.user.id, dueDate: "2026-03-09" };
  for (const area of [plant.warehouse, plant.workshop, plant.southStore]) {
    await admin.post(`/reports/${(await report(employee, { area })).id}/actions`, task);
  }
  const empty = await admin.post("/sites", { name: "Planned" });
  for (const [client, site, count] of [
    [admin, north, 2],
    [admin, south, 1],
    [admin, empty, 0],
    [supervisor, north, 1],
  ]) {
    const ask = (path) => client.get(`${path}?siteId=${site.id}`);
    assert.equal((await ask("/actions")).items.length, count);
    assert.equal(
      (await client.get(`/actions/counts?handled=true&siteId=${site.id}`)).all.open,
      count,
    );
    assert.equal((await ask("/analytics")).total, count);
    for (const kind of ["reports", "actions"]) {
      assert.equal(
        String(await ask(`/exports/${kind}.csv`))
          .trim()
          .split("\n").length,
        count + 1,
      );
    }
  }
  assert.equal((await supervisor.send("GET", `/analytics?siteId=${south.id}`)).status, 404);

  const { admin: stranger } = await plant.createForeign();
  assert.equal((await stranger.send("GET", `/reports?siteId=${north.id}`)).status, 404);
  for (const [method, path, body] of [
    ["POST", "/areas", { name: "Mine", siteId: north.id }],
    ["POST", "/sites", { name: "Mine", areaIds: [plant.workshop.id] }],
    ["PATCH", `/users/${stranger.user.id}`, { siteIds: [north.id] }],
  ]) {
    assert.equal((await stranger.send(method, path, body)).status, 422, path);
  }
});

test("deleting a site keeps its areas and who handles them, and never makes two namesakes", async (t) => {
  const { admin, otherSupervisor: sam, north, south, southStore } = await startWithSites(t);
  await admin.patch(`/users/${sam.user.id}`, { areaIds: [], siteIds: [south.id] });
  await admin.delete(`/sites/${south.id}`);
  const { user } = await sam.get("/me");
  assert.deepEqual([user.siteIds, user.areaIds], [[], [southStore.id]]);
  assert.equal((await admin.send("DELETE", `/sites/${north.id}`)).status, 409);
  assert.deepEqual(await labels(admin), ["Warehouse", "Warehouse (North)", "Workshop"]);
});

test("the overview sets the sites side by side, each as its own filter gives it", async (t) => {
  const { server, admin, employee, supervisor, report, ...plant } = await startWithSites(t);
  const late = { title: "Mend it", ownerId: employee.user.id, dueDate: "2026-03-01" };
  const fixed = await report(employee, { area: plant.workshop });
  await report(employee, { area: plant.warehouse, severity: 5 });
  const held = await report(employee, { area: plant.southStore });
  await report(admin);
  await admin.post(`/reports/${held.id}/actions`, late);
  server.clock.set("2026-03-07T15:00:00Z");
  await admin.post(`/reports/${fixed.id}/spot-fix`, { title: "Wiped up" });

  const { bySite } = await admin.get("/analytics");
  assert.deepEqual(
    bySite.map((row) => [
      row.name,
      row.count,
      row.openSerious,
      row.overdueActions,
      row.avgDaysToClose,
    ]),
    [
      ["North", 2, 1, 0, 2],
      ["South", 1, 0, 1, null],
    ],
  );
  for (const { siteId, count } of bySite) {
    const listed = await admin.get(`/analytics/reports?figure=total&siteId=${siteId}`);
    assert.equal(listed.total, count);
  }
  const own = (await supervisor.get("/analytics")).bySite;
  assert.deepEqual(
    own.map(({ name, count }) => [name, count]),
    [["North", 1]],
  );
});

test("whoever covers for a site's supervisor handles the site", async (t) => {
  const { admin, employee, supervisor, otherSupervisor: sam, ...plant } = await startWithSites(t);
  await admin.patch(`/users/${sam.user.id}`, { areaIds: [], siteIds: [plant.south.id] });
  const days = { from: "2026-03-05", to: "2026-03-06" };
  await admin.post("/covers", { userId: sam.user.id, coverId: supervisor.user.id, ...days });
  const sent = await plant.report(employee, { area: plant.southStore });
  assert.deepEqual(ids(await supervisor.get("/reports?inbox=true")), [sent.id]);
});

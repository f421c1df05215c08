import assert from "node:assert/strict";
import test from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

test("a report never takes a retired area by itself, and managers are told of it", async (t) => {
  const { admin, manager, employee, warehouse, workshop, invite, report } = await createPlant(
    await startServer(t),
  );
  const driver = await invite("driver", "employee", [warehouse, workshop]);
  await admin.patch(`/areas/${warehouse.id}`, { active: false });
  const sent = await report(employee);
  assert.equal(sent.areaId, null);
  const { items } = await manager.get("/notifications");
  assert.deepEqual(
    items.map(({ reportId }) => reportId),
    [sent.id],
  );
  assert.equal((await report(driver)).areaId, workshop.id);
  assert.equal((await report(employee, { area: warehouse })).areaId, warehouse.id);
});

test("an admin can see who and what depends on an area", async (t) => {
  const plant = await createPlant(await startServer(t));
  const { admin, supervisor, employee, colleague, warehouse, workshop, form } = plant;
  await plant.invite("driver", "employee", [warehouse, workshop]);
  await admin.patch(`/users/${colleague.user.id}`, { active: false });
  const [planned, rejected] = [await plant.report(employee), await plant.report(employee)];
  await plant.report(plant.otherEmployee);
  await supervisor.post(`/reports/${rejected.id}/status`, { to: "rejected", note: "No hazard" });
  const action = { title: "Mop up", ownerId: employee.user.id, dueDate: "2030-01-01" };
  await supervisor.post(`/reports/${planned.id}/actions`, action);
  for (const areaIds of [[warehouse.id], [workshop.id], []]) {
    await admin.post("/schedules", { templateId: form.id, areaIds, rule: "daily", hourLocal: 9 });
  }
  assert.deepEqual(await admin.get(`/areas/${warehouse.id}/dependents`), {
    members: 3,
    withNoOtherArea: { count: 2, names: ["Elena Employee", "Sara Supervisor"] },
    openReports: 1,
    openActions: 1,
    schedules: ["Unsafe condition"],
  });
});

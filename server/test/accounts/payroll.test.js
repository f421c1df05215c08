import assert from "node:assert/strict";
import test from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const COLUMNS = "workerId=Cédula&email=Correo&name=Nombres&surname=Apellidos&area=Área&role=Rol";
const fileOf = (rows) =>
  Buffer.from(["Cédula;Correo;Nombres;Apellidos;Área;Rol", ...rows].join("\r\n"));

async function setUp(t) {
  const server = await startServer(t);
  const plant = await createPlant(server);
  const load = (rows, more = "") =>
    plant.admin.post(`/imports/people?${COLUMNS}${more}`, fileOf(rows));
  const find = async (q) => (await plant.admin.get(`/users?q=${q}`)).items[0];
  return { ...plant, server, load, find };
}

const PAYROLL = [
  "1.001;;Luz;Gómez;warehouse;",
  "1002;;Jairo;Quintero;Muelle|Workshop;Supervisora",
  "1003;employee@north.example;Elena;Ruiz;;Trabajador",
];

test("a preview stores nothing and says what the import then does", async (t) => {
  const { admin, load, find, warehouse, employee } = await setUp(t);
  const everything = () => Promise.all([admin.get("/users"), admin.get("/areas")]);
  const before = await everything();
  const preview = await load(PAYROLL, "&dryRun=true");
  assert.deepEqual(await everything(), before);
  assert.deepEqual(await load(PAYROLL), preview);
  assert.deepEqual([preview.imported, preview.updated, preview.newAreas], [2, 1, ["Muelle"]]);
  assert.deepEqual(preview.preview[0], {
    row: 3,
    isNew: true,
    displayName: "Jairo Quintero",
    role: "supervisor",
    formerRole: null,
    areas: ["Muelle", "Workshop"],
  });
  const [luz, elena] = [await find("1001"), await find("1003")];
  assert.deepEqual(
    [luz.displayName, luz.role, luz.areaIds],
    ["Luz Gómez", "employee", [warehouse.id]],
  );
  assert.deepEqual([elena.id, elena.areaIds], [employee.user.id, [warehouse.id]]);
  const again = await load(PAYROLL);
  assert.deepEqual([again.imported, again.updated, again.unchanged], [0, 0, 3]);
});

test("the next payroll updates people and lists leavers, who are deactivated in one step", async (t) => {
  const { admin, load, find, workshop } = await setUp(t);
  await load(PAYROLL);
  await admin.post("/users", { workerId: "contractor-1", displayName: "Never on the payroll" });
  const next = await load([
    "1001;luz@north.example;Luz;Gómez;Workshop;",
    "1003;boss@north.example;;;;Soldador",
  ]);
  assert.deepEqual(
    next.missing.map(({ displayName }) => displayName),
    ["Jairo Quintero"],
  );
  const luz = await find("1001");
  assert.deepEqual([luz.email, luz.areaIds], ["luz@north.example", [workshop.id]]);

  const userIds = next.missing.map(({ id }) => id);
  const withLastAdmin = { userIds: [...userIds, admin.user.id] };
  assert.equal((await admin.send("POST", "/users/deactivations", withLastAdmin)).status, 409);
  assert.equal((await find("1002")).active, true);
  await admin.post("/users/deactivations", { userIds });
  assert.equal((await find("1002")).active, false);
  assert.match((await load(PAYROLL)).skipped[0].reason, /Jairo Quintero is deactivated/);
});

test("a payroll cannot redirect the address of someone who has signed in", async (t) => {
  const { load, find, employee } = await setUp(t);
  await load(PAYROLL);
  await load(["1003;boss@north.example;;;;"]);
  assert.equal((await find("1003")).email, employee.email);
});

test("each row that cannot be used is named with its cause, and the rest go in", async (t) => {
  const { server, admin, load } = await setUp(t);
  await createPlant(server, { domain: "south.example" });
  const { imported, skipped } = await load([
    "7;;Ana;;;",
    "0-7;;Bo;;;",
    "07;;Bo again;;;",
    "1,02E+09;;Shortened;;;",
    "8;no address;;;;",
    "9;;;;;Soldador",
    ";;Nobody;;;",
    "10;admin@south.example;;;;",
    "11;admin@north.example;;;;Employee",
  ]);
  assert.equal(imported, 2);
  const causes = [
    /in row 3/,
    /format the column as text/,
    /not an email/,
    /not a role/,
    /no worker ID/,
    /someone else/,
    /your own role/,
  ];
  assert.deepEqual(
    skipped.map(({ row }) => row),
    [4, 5, 6, 7, 8, 9, 10],
  );
  skipped.forEach(({ reason }, at) => assert.match(reason, causes[at]));
  const unnamed = await admin.send("POST", "/imports/people?name=Nombres", fileOf([]));
  assert.deepEqual(Object.keys(unnamed.body.error.fields), ["workerId"]);
});

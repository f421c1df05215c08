import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { exported, imported } from "./register.js";

/* Every record here is invented. */

const FILE = `Fecha;Área;Detalle;Cierre;Acción;Responsable;Plazo;Turno;Testigo
2026-05-04;Warehouse;Lámpara caída;2026-05-06;Cambiarla;Elena Employee;2026-05-30;Día;Pedro
2026-05-05;Warehouse;Rampa rota;Pendiente;Reparar la rampa;elena employee;2026-05-30;Noche;Pedro
2026-05-06;Warehouse;Sin señal;;Poner la señal;Contratista;;;Pedro
2026-05-07;Warehouse;Olor a gas;;;;2026-06-01;;Pedro
2026-05-08;Warehouse;Gotera;Cerrado;;;;;Pedro`;
const HISTORY = { date: "Fecha", area: "Área", text: "Detalle", resolved: "Cierre" };
const OPEN = { ...HISTORY, action: "Acción", owner: "Responsable", due: "Plazo", openRows: true };

async function setUp(t) {
  const server = await startServer(t, { at: "2026-06-15T15:00:00Z" });
  return { server, ...(await createPlant(server)) };
}

const inbox = async (client) =>
  (await client.get("/reports?inbox=true")).items.map(
    ({ summary, status }) => `${summary}: ${status}`,
  );
const OPEN_REPORTS = [
  "Olor a gas: submitted",
  "Sin señal: action_planned",
  "Rampa rota: action_planned",
];

test("rows that are not closed reach the Inbox and the action lists, and alarm nobody", async (t) => {
  const { server, admin, manager, supervisor, employee } = await setUp(t);
  const result = await imported(admin, FILE, OPEN);
  assert.deepEqual(
    [
      result.imported,
      result.open,
      result.actionsWithoutOwner,
      result.actionsWithoutDate,
      result.avgDaysToClose,
    ],
    [5, 3, 1, 1, 2],
  );
  assert.deepEqual(result.preview[3].details, [{ label: "Plazo", text: "2026-06-01" }]);
  assert.deepEqual(await inbox(supervisor), OPEN_REPORTS);
  const counts = await supervisor.get("/reports/counts");
  assert.deepEqual([counts.submitted, counts.action_planned, counts.closed], [1, 2, 0]);
  assert.deepEqual(
    (await manager.get("/actions")).items.map((one) => [
      one.title,
      one.ownerId,
      one.dueDate,
      one.overdue,
      one.description,
    ]),
    [
      ["Reparar la rampa", employee.user.id, "2026-05-30", true, null],
      [
        "Poner la señal",
        admin.user.id,
        "2026-07-15",
        false,
        "Responsible in the register: Contratista",
      ],
    ],
  );
  const overview = await manager.get("/analytics");
  assert.deepEqual([overview.overdueActions, overview.unanswered], [1, 0]);

  server.clock.advance(45 * DAY);
  await server.runJobs();
  assert.deepEqual(await server.ctx.db.selectFrom("notifications").selectAll().execute(), []);
});

test("an imported open report is worked to its end, outside response times, and a later copy leaves it be", async (t) => {
  const { admin, manager, supervisor, employee } = await setUp(t);
  await imported(admin, FILE, OPEN);
  const [action] = (await employee.get("/actions?mine=true")).items;
  await employee.patch(`/actions/${action.id}`, { status: "done", doneNote: "Hecho" });
  const closed = await supervisor.post(`/reports/${action.reportId}/status`, {
    to: "closed",
    fixWorked: true,
  });
  assert.deepEqual([closed.status, closed.author], ["closed", null]);
  assert.equal((await manager.get("/analytics")).hoursToRespond.count, 0);

  const again = await imported(admin, FILE.replace("Pendiente", "2026-05-20"), OPEN);
  assert.deepEqual([again.imported, again.updated, again.workedOn], [0, 0, 1]);
  assert.equal((await admin.get(`/reports/${closed.id}`)).resolvedAt, closed.resolvedAt);
});

test("without being asked for, open rows are history, and a second import can open them", async (t) => {
  const { admin, supervisor } = await setUp(t);
  assert.deepEqual((await imported(admin, FILE, { ...OPEN, openRows: false })).skipped, []);
  assert.deepEqual(await inbox(supervisor), []);
  assert.equal((await imported(admin, FILE, OPEN)).updated, 3);
  assert.deepEqual(await inbox(supervisor), OPEN_REPORTS);
  assert.equal((await imported(admin, FILE, HISTORY)).updated, 0);
});

test("a status column and matched wordings say which rows are open, and whose", async (t) => {
  const { admin, colleague } = await setUp(t);
  const file =
    "d,s,x,o\n2026-05-04,Cerrada,Paint,Carlos\n2026-05-05,Subsanado,Paint,Carlos\n2026-05-06,En curso,Paint,Carlos";
  const words = JSON.stringify({
    status: { Subsanado: "closed" },
    owner: { Carlos: colleague.user.id },
  });
  const { preview } = await imported(admin, file, {
    date: "d",
    status: "s",
    action: "x",
    owner: "o",
    openRows: true,
    words,
  });
  assert.deepEqual(
    preview.map(({ status }) => status),
    ["closed", "closed", "action_planned"],
  );
  assert.equal((await colleague.get("/actions?mine=true")).items.length, 1);
});

test("unmatched columns stay out unless they are ticked", async (t) => {
  const { admin } = await setUp(t);
  await imported(admin, FILE, HISTORY);
  assert.equal((await imported(admin, FILE, { ...HISTORY, keep: '["Turno"]' })).updated, 2);
  const rows = await exported(admin);
  assert.deepEqual(
    rows.map((row) => row.Turno),
    ["Día", "Noche", "", "", ""],
  );
  assert.doesNotMatch(JSON.stringify(rows), /Pedro|Contratista/);
});

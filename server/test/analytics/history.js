import { randomUUID } from "node:crypto";
import { DateTime } from "luxon";
import { v7 as newId } from "uuid";
import { rerouteActions } from "../../src/actions/reroute.js";
import { insertRows } from "../../src/db/insert.js";
import { changeReport, insertReports } from "../../src/reports/store.js";

/* Gives a plant a past, faster than living it through the API. */

export const localDay = (time, zone) => DateTime.fromMillis(time, { zone }).toISODate();

export const addReports = (server, plant, reports) =>
  server.ctx.write(plant.org.id, (tx) =>
    insertReports(
      tx,
      reports.map((report) => ({
        templateId: plant.form.id,
        templateVersion: 1,
        category: "hazard",
        areaId: plant.warehouse.id,
        authorId: plant.employee.user.id,
        clientId: randomUUID(),
        summary: "",
        words: "",
        answers: [],
        ...report,
      })),
    ),
  );

/** Applies `[report, patch]` pairs, and gives the changed reports. */
export const changeReports = (server, plant, changes) =>
  server.ctx.write(plant.org.id, async (tx) => {
    const changed = [];
    for (const [report, patch] of changes) {
      changed.push(await changeReport(tx, report, patch));
      await rerouteActions(tx, report, changed.at(-1));
    }
    return changed;
  });

export async function addActions(server, plant, actions) {
  const rows = actions.map(({ report, ...action }) => ({
    id: newId(),
    orgId: plant.org.id,
    reportId: report.id,
    areaId: report.areaId,
    round: 1,
    ownerId: plant.supervisor.user.id,
    onTheSpot: false,
    escalated: false,
    createdAt: report.submittedAt,
    title: "Put it right",
    ...action,
  }));
  await insertRows(server.ctx.db, "actions", rows);
  return rows;
}

export const queryString = (query) =>
  new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));

/** Every record of a drill-down, page by page. */
export async function allRecords(client, kind, query) {
  const items = [];
  let page = {};
  do {
    const cursor = page.nextCursor;
    page = await client.get(`/analytics/${kind}?${queryString({ ...query, limit: 100, cursor })}`);
    items.push(...page.items);
  } while (page.nextCursor);
  return { items, total: page.total };
}

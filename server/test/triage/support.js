import { findReport } from "../../src/reports/store.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

export const START = "2027-03-01T15:00:00.000Z";

/** A plant on a stopped clock, with shorthands for walking a report along. */
export async function startPlant(test, options) {
  const server = await startServer(test, { at: START, ...options });
  const plant = await createPlant(server);
  const addAction = (report, owner = plant.colleague, by = plant.supervisor) =>
    by.post(`/reports/${report.id}/actions`, {
      title: "Replace the seal",
      ownerId: owner.user.id,
      dueDate: "2027-03-05",
    });
  return {
    ...plant,
    server,
    addAction,
    read: (person, report) => person.get(`/reports/${report.id}`),
    stored: (report) => findReport(server.ctx.db, report.id),
    move: (person, report, body) => person.send("POST", `/reports/${report.id}/status`, body),
    async resolve(report) {
      const action = await addAction(report);
      await plant.colleague.patch(`/actions/${action.id}`, { status: "done" });
    },
    async notified(person, report) {
      const { items } = await person.get("/notifications");
      return items.filter(({ reportId }) => reportId === report.id).map(({ kind }) => kind);
    },
  };
}

export const movesOf = ({ events }) => events.map(({ from, to }) => `${from}>${to}`);

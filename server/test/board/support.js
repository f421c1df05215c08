import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { startPlant } from "../triage/support.js";

const create = { width: 8, height: 8, channels: 3, background: "red" };
const picture = await sharp({ create }).jpeg().toBuffer();

export const SECRET = "My supervisor ignores the oil";

/** A plant with shorthands for the board. */
export async function startBoard(test) {
  const plant = await startPlant(test);
  const { employee, supervisor, warehouse } = plant;
  return {
    ...plant,
    send: (given) => plant.report(employee, { text: SECRET, area: warehouse, ...given }),
    post: (report, given, by = supervisor) =>
      by.post("/board", { reportId: report.id, title: "Wet floor", text: "A new seal", ...given }),
    addPhoto: async (report) =>
      (await employee.put(`/reports/${report.id}/photos/${randomUUID()}`, picture)).id,
    listed: async (person, query = "") => (await person.get(`/board${query}`)).items,
    news: async (person) => (await person.get("/notifications")).items.map(({ kind }) => kind),
    photoStatus: async (person, id) => (await person.send("GET", `/photos/${id}`)).status,
  };
}

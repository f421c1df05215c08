import { prepared } from "../db/prepared.js";
import { toIso } from "../time.js";

export const presentPhoto = ({ id, reportId, actionId, width, height, at }) => ({
  id,
  reportId,
  actionId,
  width,
  height,
  at: toIso(at),
});

/** Photos without their pictures, in the order in which they arrived. */
export const selectPhotos = (db) =>
  db
    .selectFrom("photos")
    .select(["id", "reportId", "actionId", "clientId", "width", "height", "at"])
    .orderBy("at")
    .orderBy("id");

const rowsOfReport = prepared((db, reportId) => selectPhotos(db).where("reportId", "=", reportId));

/** The photos of a report, its actions' photos included. */
export const photosOf = async (db, reportId) =>
  (await rowsOfReport(db, reportId)).map(presentPhoto);

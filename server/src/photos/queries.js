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

/** The photos of one report or of several, their actions' photos included. */
export async function photosOf(db, reportIds) {
  const ids = [reportIds].flat();
  if (ids.length === 0) return [];
  return (await selectPhotos(db).where("reportId", "in", ids).execute()).map(presentPhoto);
}

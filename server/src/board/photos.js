import { photosOf } from "../reports/photos.js";
import { invalid } from "../refusal.js";

/* A photo can show who took it, so one from a hidden-name report waits for its author's yes. */

const SIDES = ["beforePhotoId", "afterPhotoId"];

export const chosenPhotosOf = (entry) => SIDES.map((side) => entry[side]).filter(Boolean);

/** The photos that everyone may see, by side. */
export function shownPhotosOf(entry) {
  const shown = (id) => (!entry.confidential || entry.photoAnswers[id] ? id : null);
  return Object.fromEntries(SIDES.map((side) => [side, shown(entry[side])]));
}

/** The chosen photos about which the author must still be asked. */
export const unansweredPhotosOf = (entry) =>
  entry.confidential ? chosenPhotosOf(entry).filter((id) => !(id in entry.photoAnswers)) : [];

export function agreementOf(entry) {
  const chosen = chosenPhotosOf(entry);
  if (!entry.confidential || chosen.length === 0) return null;
  if (unansweredPhotosOf(entry).length > 0) return "waiting";
  return chosen.every((id) => entry.photoAnswers[id]) ? "agreed" : "declined";
}

export async function requireOwnPhotos(db, reportId, choice) {
  const own = (await photosOf(db, reportId)).map(({ id }) => id);
  const foreign = SIDES.filter((side) => choice[side] && !own.includes(choice[side]));
  if (foreign.length === 0) return;
  throw invalid(Object.fromEntries(foreign.map((side) => [side, { key: "board:not_its_photo" }])));
}

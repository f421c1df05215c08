import { LIMITS } from "@osr/domain/model";
import { v7 as newId } from "uuid";
import { isOnBoard } from "../board/queries.js";
import { verbsOn } from "../http/guard.js";
import { signal, signalReport } from "../live/signals.js";
import { notFound, Refusal } from "../refusal.js";
import { ACCESS_COLUMNS } from "../reports/scope.js";
import { findReport } from "../reports/store.js";
import { requireConsentInForce } from "../sensitive/readings.js";
import { chargeAllowance, requireAllowance } from "./allowance.js";
import { prepareImage } from "./image.js";
import { presentPhoto, selectPhotos } from "../reports/photos.js";

/* A place is where a photo goes: `{ report, actionId }`, and the `ownerId` of that action. */

export async function placeOnReport(db, report) {
  if (report.sensitive) await requireConsentInForce(db, report);
  return { report, actionId: null };
}

/** Each check has room of its own on the report that it opened or joined. */
export async function placeOnCheck(db, { id, reportId }) {
  if (!reportId) throw new Refusal(409, "checks:check_passed");
  return { report: await findReport(db, reportId), actionId: null, checkId: id };
}

export async function placeOnAction(db, { id, reportId, ownerId, status }) {
  if (status === "cancelled") throw new Refusal(409, "photos:action_cancelled");
  return { report: await findReport(db, reportId), actionId: id, ownerId };
}

/** The photo already stored under `clientId`, if any; otherwise there must be room for one more. */
async function findRepeat(db, { report, actionId, checkId = null }, clientId) {
  const stored = await selectPhotos(db)
    .select("checkId")
    .where("reportId", "=", report.id)
    .execute();
  const isHere = (photo) => photo.actionId === actionId && photo.checkId === checkId;
  const repeat = stored.find((photo) => photo.clientId === clientId);
  if (repeat && isHere(repeat)) return { photo: presentPhoto(repeat), created: false };
  if (repeat) throw new Refusal(409, "photos:used_elsewhere");
  if (stored.filter(isHere).length >= LIMITS.photos) {
    throw new Refusal(409, "photos:too_many_photos", { values: { max: LIMITS.photos } });
  }
  return null;
}

/* An upload is `{ user, org, clientId, findPlace }`, where `findPlace(db)` gives its place. */

/** Refuses an upload that cannot be stored, or gives its stored photo, before its body is read. */
export async function screenUpload(ctx, { user, org, clientId, findPlace }) {
  const known = await findRepeat(ctx.db, await findPlace(ctx.db), clientId);
  if (!known) await requireAllowance({ db: ctx.db, org, now: ctx.now() }, user);
  return known?.photo;
}

/** Stores a photo once, however often it is sent. */
export async function addPhoto(ctx, { user, clientId, findPlace }, bytes) {
  // The slow decoding must not hold up the organisation's other writes.
  const image = await prepareImage(bytes);

  return ctx.write(user.orgId, async (tx) => {
    const place = await findPlace(tx.db);
    const repeat = await findRepeat(tx.db, place, clientId);
    if (repeat) return repeat;
    const { report, actionId } = place;
    const row = { id: newId(), reportId: report.id, actionId, clientId, at: tx.now, ...image };
    await chargeAllowance(tx, user, image);
    await tx.db
      .insertInto("photos")
      .values({ ...row, checkId: place.checkId })
      .execute();
    signalReport(tx, report, "reports", ...(actionId ? ["actions"] : []));
    if (actionId) signal(tx, [place.ownerId], "actions");
    return { photo: presentPhoto(row), created: true };
  });
}

/**
 * A photo is for those who see its report, for the owner of the action that it shows, and for all
 * members while the board shows it.
 */
export const onPhoto = verbsOn("photo", async (db, id) => {
  const photo = await db
    .selectFrom("photos")
    .innerJoin("reports", "reports.id", "photos.reportId")
    .leftJoin("actions", "actions.id", "photos.actionId")
    .select(["photos.id", "photos.reportId", "photos.actionId", "actions.ownerId"])
    .select(["reports.sensitive", ...ACCESS_COLUMNS])
    .where("photos.id", "=", id)
    .executeTakeFirst();
  return photo && { ...photo, onBoard: await isOnBoard(db, photo) };
});

export async function readPicture(db, { id }, size) {
  const photo = db.selectFrom("photos").select(size).where("id", "=", id);
  return (await photo.executeTakeFirstOrThrow(notFound))[size];
}

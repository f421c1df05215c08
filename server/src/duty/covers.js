import { arrangesCover, endsCover, ownAreas } from "@osr/domain/access";
import { v7 as newId } from "uuid";
import { todayOf } from "../actions/store.js";
import { announceAccess, signalMembers } from "../live/signals.js";
import { loadStaff } from "../notifications/staff.js";
import { invalid, notAllowed, notFound, Refusal } from "../refusal.js";
import { dayOf } from "../time.js";

/*
 * A cover gives access by the date alone, at each request (`accounts/covers.js`). The job below only
 * tells open apps that one has begun or ended, and frees the reports that it no longer reaches.
 */

const MOST_COVERS_EACH = 20;

const isCurrent = ({ from, to }, today) => from <= today && today <= to;

export const coversOf = (db, orgId) =>
  db.selectFrom("covers").selectAll("covers").where("covers.orgId", "=", orgId);

/** The covers that are under way or to come, soonest first. */
export async function listCovers(db, { org, today }) {
  const rows = await coversOf(db, org.id)
    .innerJoin("users as away", "away.id", "covers.userId")
    .innerJoin("users as covering", "covering.id", "covers.coverId")
    .select(["away.displayName as awayName", "covering.displayName as coverName"])
    .where("to", ">=", today)
    .orderBy("from")
    .orderBy("covers.id")
    .execute();
  return rows.map((row) => ({
    ...row,
    user: { id: row.userId, displayName: row.awayName },
    cover: { id: row.coverId, displayName: row.coverName },
    current: isCurrent(row, today),
  }));
}

function announceCovers(tx, covers) {
  announceAccess(
    tx,
    covers.map(({ coverId }) => coverId),
  );
  signalMembers(tx, "covers");
}

function checkCover(staff, { userId, coverId, to }, today) {
  const away = staff.find(userId);
  const fields = {
    ...(!(away && ownAreas(away).length > 0) && { userId: { key: "duty:no_areas" } }),
    ...(!staff.find(coverId) && { coverId: { key: "duty:cannot_cover" } }),
    ...(to < today && { to: { key: "duty:cover_past" } }),
  };
  if (Object.keys(fields).length > 0) throw invalid(fields);
}

/** Gives the cover's id. Asking for the same one again adds nothing. */
export async function addCover(tx, user, given) {
  if (!arrangesCover(user, given)) throw notAllowed();
  const today = todayOf(tx);
  checkCover(await loadStaff(tx), given, today);
  const others = await coversOf(tx.db, tx.org.id).where("userId", "=", given.userId).execute();
  const same = others.find((other) => Object.keys(given).every((key) => other[key] === given[key]));
  if (same) return same.id;
  if (others.length >= MOST_COVERS_EACH) {
    throw new Refusal(409, "duty:too_many_covers", { values: { most: MOST_COVERS_EACH } });
  }
  const cover = { id: newId(), orgId: tx.org.id, ...given, announced: isCurrent(given, today) };
  await tx.db.insertInto("covers").values(cover).execute();
  announceCovers(tx, [cover]);
  return cover.id;
}

export async function removeCovers(tx, covers) {
  if (covers.length === 0) return;
  const ids = covers.map(({ id }) => id);
  await tx.db.deleteFrom("covers").where("id", "in", ids).execute();
  announceCovers(tx, covers);
}

export async function endCover(tx, user, id) {
  const cover = await coversOf(tx.db, tx.org.id).where("id", "=", id).executeTakeFirst();
  if (!cover) throw notFound();
  if (!endsCover(user, cover)) throw notAllowed();
  await removeCovers(tx, [cover]);
}

const hasTurned = (cover, today) => cover.to < today || cover.announced !== isCurrent(cover, today);

async function turnCovers(tx) {
  const today = todayOf(tx);
  const covers = await coversOf(tx.db, tx.org.id).execute();
  await removeCovers(
    tx,
    covers.filter(({ to }) => to < today),
  );
  for (const cover of covers.filter((each) => each.to >= today && hasTurned(each, today))) {
    const announced = isCurrent(cover, today);
    await tx.db.updateTable("covers").set({ announced }).where("id", "=", cover.id).execute();
    announceCovers(tx, [cover]);
  }
}

export async function watchCovers(ctx) {
  const covers = await ctx.db
    .selectFrom("covers")
    .innerJoin("orgs", "orgs.id", "covers.orgId")
    .selectAll("covers")
    .select("orgs.timezone")
    .execute();
  const turned = covers.filter((cover) => hasTurned(cover, dayOf(ctx.now(), cover.timezone)));
  for (const orgId of new Set(turned.map((cover) => cover.orgId)))
    await ctx.write(orgId, turnCovers);
}

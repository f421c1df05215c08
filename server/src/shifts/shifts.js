import { v7 } from "uuid";
import { checkOwned, saveNamed } from "../areas/by-name.js";
import { signal, signalMembers } from "../live/signals.js";
import { notFound, Refusal } from "../refusal.js";

export const shiftsOf = (db, orgId) => db.selectFrom("shifts").where("orgId", "=", orgId);

const findShift = ({ db, org }, id) =>
  shiftsOf(db, org.id).selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

/** Refuses `field` unless it holds only shifts of this organisation. */
export const checkShifts = (tx, given, field) =>
  checkOwned(tx, "shifts", given, field, { key: "sites:unknown_shift" });

const saveShift = ({ db }, shift) => saveNamed(db, "shifts", shift, "sites:shift_exists");

export const addShift = (tx, { name }) => saveShift(tx, { id: v7(), orgId: tx.org.id, name });

export const renameShift = async (tx, id, change) =>
  saveShift(tx, { ...(await findShift(tx, id)), ...change });

/** A schedule that lost its only shift would go to everyone, so a shift in use by one stays. */
export async function deleteShift(tx, id) {
  const { db, org } = tx;
  await findShift(tx, id);
  const schedules = await db
    .selectFrom("schedules")
    .select("shiftIds")
    .where("orgId", "=", org.id)
    .where("deletedAt", "is", null)
    .execute();
  if (schedules.some(({ shiftIds }) => shiftIds.includes(id))) {
    throw new Refusal(409, "sites:shift_in_use");
  }
  const freed = await db
    .updateTable("users")
    .set({ shiftId: null })
    .where((eb) => eb.and({ orgId: org.id, shiftId: id }))
    .returning("id")
    .execute();
  await db.deleteFrom("shifts").where("id", "=", id).execute();
  signal(
    tx,
    freed.map((user) => user.id),
    "me",
  );
  signalMembers(tx, "users");
}

import { problem } from "@osr/domain/fields";
import { v7 } from "uuid";
import { announceNames } from "../live/names.js";
import { invalid, notFound, Refusal } from "../refusal.js";
import { nameKeyOf } from "./by-name.js";

export const areasOf = (db, orgId) => db.selectFrom("areas").where("orgId", "=", orgId);

async function checkNameFree(db, { id, orgId, nameKey }) {
  const namesake = areasOf(db, orgId).where("nameKey", "=", nameKey).where("id", "!=", id);
  if (!(await namesake.select("id").executeTakeFirst())) return;
  const key = "accounts:area_exists";
  throw new Refusal(409, key, { fields: { name: { key } } });
}

export async function addArea(db, orgId, { name, active = true }) {
  const area = { id: v7(), orgId, name, nameKey: nameKeyOf(name), active };
  await checkNameFree(db, area);
  await db.insertInto("areas").values(area).execute();
  return area;
}

export async function changeArea(tx, id, change) {
  const { db, org } = tx;
  const before = await areasOf(db, org.id).selectAll().where("id", "=", id).executeTakeFirst();
  if (!before) throw notFound();
  const area = { ...before, ...change, nameKey: nameKeyOf(change.name ?? before.name) };
  await checkNameFree(db, area);
  await db.updateTable("areas").set(area).where("id", "=", id).execute();
  if (area.name !== before.name) await announceNames(tx);
  return area;
}

/** Refuses the field `areaIds` unless each is an area of this organisation. */
export async function checkAreaIds({ db, org }, areaIds = []) {
  if (areaIds.length === 0) return;
  const found = await areasOf(db, org.id).select("id").where("id", "in", areaIds).execute();
  if (found.length < areaIds.length) throw invalid({ areaIds: problem("answer_area") });
}

import { id as anId } from "@osr/domain/fields";
import { z } from "zod";
import { readCursor, toPage } from "../../http/paging.js";
import { presentPerson } from "../../reports/present.js";
import { toIso } from "../../time.js";

/* The record of each import. It is in the database, since another process may be the one asked. */

const PLACE = z.tuple([z.number().int(), anId]);

const isImport = (orgId, id) => (eb) => eb.and({ orgId, id });

export const findImport = (db, orgId, id) =>
  db
    .selectFrom("imports")
    .selectAll()
    .where(isImport(orgId, id))
    .where("undone", "=", false)
    .executeTakeFirst();

export async function changeImport(tx, id, columns) {
  await tx.db.updateTable("imports").set(columns).where(isImport(tx.org.id, id)).execute();
}

/** An import that is sent again under its id, as after a lost reply, goes on in the same record. */
export function beginImport(tx, user, { id, fileName, ...counts }) {
  const run = { ...counts, finished: false, undone: false };
  const first = { at: tx.now, userId: user.id, fileName: fileName || null };
  return tx.db
    .insertInto("imports")
    .values({ orgId: tx.org.id, id, ...run, ...first, imported: 0, updated: 0, areaIds: "[]" })
    .onConflict((conflict) => conflict.columns(["orgId", "id"]).doUpdateSet(run))
    .execute();
}

export async function recordProgress(tx, id, plans, areaIds) {
  const before = await findImport(tx.db, tx.org.id, id);
  const count = (wanted) => plans.filter(({ outcome }) => outcome === wanted).length;
  await changeImport(tx, id, {
    done: before.done + plans.length,
    imported: before.imported + count("new"),
    updated: before.updated + count("updated"),
    areaIds: JSON.stringify([...before.areaIds, ...areaIds]),
  });
}

/** The imports that changed something and still stand, newest first. */
export async function listImports(db, viewer, { limit, cursor }) {
  const after = readCursor(cursor, PLACE);
  const rows = await db
    .selectFrom("imports")
    .leftJoin("users", "users.id", "imports.userId")
    .selectAll("imports")
    .select(["users.displayName", "users.active"])
    .where("imports.orgId", "=", viewer.org.id)
    .where("undone", "=", false)
    .where((eb) => eb("imported", ">", 0).or("updated", ">", 0))
    .$if(Boolean(after), (rest) =>
      rest.where((eb) => eb(eb.refTuple("at", "imports.id"), "<", eb.tuple(...after))),
    )
    .orderBy("at", "desc")
    .orderBy("imports.id", "desc")
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, ({ at, id }) => [at, id]);
  const present = (row) => ({
    ...row,
    at: toIso(row.at),
    by: row.userId && presentPerson(viewer, { ...row, id: row.userId }),
  });
  return { ...page, items: page.items.map(present) };
}

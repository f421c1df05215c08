import { v7 as newId } from "uuid";
import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

// Earlier releases kept no record of an import, but stored its rows without a pause this long.
const PAUSE = 10_000;

// An area's id is a version 7 UUID, which begins with the time at which it was made.
const timeOf = (id) => parseInt(id.replace("-", "").slice(0, 12), 16);

async function earlierImports(db) {
  const chunks = await db
    .selectFrom("reports")
    .select(["orgId", "receivedAt"])
    .select(({ fn }) => [fn.min("number").as("from"), fn.max("number").as("to")])
    .where("imported", "=", true)
    .groupBy(["orgId", "receivedAt"])
    .orderBy("orgId")
    .orderBy("from")
    .execute();
  const found = [];
  for (const { orgId, receivedAt, from, to } of chunks) {
    const open = found.at(-1);
    const goesOn = open?.orgId === orgId && Math.abs(receivedAt - open.last) <= PAUSE;
    if (goesOn) Object.assign(open, { to: Math.max(to, open.to), last: receivedAt });
    else found.push({ orgId, from, to, first: receivedAt, last: receivedAt });
  }
  return found;
}

async function recordEarlierImport(db, { orgId, from, to, first, last }) {
  const id = newId();
  const isItsReport = (eb) => eb.and({ orgId, imported: true }).and(eb.between("number", from, to));
  const { numUpdatedRows } = await db
    .updateTable("reports")
    .set({ importId: id })
    .where(isItsReport)
    .executeTakeFirst();
  const used = await db
    .selectFrom("reports")
    .select("areaId")
    .distinct()
    .where(isItsReport)
    .execute();
  const created = used
    .map(({ areaId }) => areaId)
    .filter((areaId) => areaId && timeOf(areaId) >= first && timeOf(areaId) <= last + PAUSE);
  const count = Number(numUpdatedRows);
  const counts = { rows: count, done: count, imported: count, updated: 0 };
  const state = { at: first, finished: true, undone: false, areaIds: JSON.stringify(created) };
  await db
    .insertInto("imports")
    .values({ orgId, id, ...counts, ...state })
    .execute();
}

export async function up(db) {
  // Its rows only ever served to show the progress of a running import.
  await db.schema.dropTable("imports").execute();
  await createTable(
    db,
    "imports",
    {
      orgId: "key",
      id: "key",
      at: "time",
      userId: "key?",
      fileName: "text?",
      rows: "integer",
      done: "integer",
      imported: "integer",
      updated: "integer",
      skipped: "integer?",
      finished: "boolean",
      undone: "boolean",
      // The areas that it created.
      areaIds: "json",
    },
    ["orgId", "id"],
  );
  await createTable(db, "importChanges", {
    seq: "seq",
    orgId: "key",
    importId: "key",
    reportId: "key",
    before: "json",
  });
  await createIndex(db, "importChanges", ["orgId", "importId", "seq"]);
  await createIndex(db, "importChanges", ["reportId"]);
  await createTable(db, "importTurns", { orgId: "id", holder: "key", beat: "integer" });

  await db.schema.alterTable("reports").addColumn("importId", dialectOf(db).types.key).execute();
  await db.schema.alterTable("reports").addColumn("importKey", "text").execute();
  for (const earlier of await earlierImports(db)) await recordEarlierImport(db, earlier);
  await createIndex(db, "reports", ["orgId", "importId", "seq"], { whereSet: "importId" });
}

import { handlesReport } from "@osr/domain/access";
import { id } from "@osr/domain/fields";
import { z } from "zod";
import { prepared } from "../db/prepared.js";
import { verbsOn } from "../http/guard.js";
import { readCursor, toPage } from "../http/paging.js";
import { ACCESS_COLUMNS, inAreas, rowByRow } from "../reports/scope.js";
import { toIso } from "../time.js";
import { agreementOf, shownPhotosOf } from "./photos.js";

const OWN_COLUMNS =
  "id reportId state wordedAs at beforePhotoId afterPhotoId photoAnswers title text"
    .split(" ")
    .map((column) => `entry.${column}`);

/** Entries, each with what the rule of access reads of its report. */
const selectEntries = (db) =>
  db
    .selectFrom("boardEntries as entry")
    .innerJoin("reports", "reports.id", "entry.reportId")
    .leftJoin("areas", "areas.id", "reports.areaId")
    .select([...OWN_COLUMNS, ...ACCESS_COLUMNS])
    .select(["reports.confidential", "reports.category", "areas.name as areaName"]);

const entriesOfReport = prepared((db, reportId) =>
  selectEntries(db).where("entry.reportId", "=", reportId),
);

export const entryOfReport = async (db, reportId) => (await entriesOfReport(db, reportId))[0];

export const findEntry = (db, entryId) =>
  selectEntries(db).where("entry.id", "=", entryId).executeTakeFirst();

/** For a route's `config.needs`: "read" or "handle". */
export const onEntry = verbsOn("entry", findEntry);

export async function isOnBoard(db, photo) {
  const entry = await entryOfReport(db, photo.reportId);
  return Boolean(entry) && Object.values(shownPhotosOf(entry)).includes(photo.id);
}

async function voicesOn(db, user, entries) {
  if (entries.length === 0) return [];
  return db
    .selectFrom("boardVoices")
    .select(({ fn }) => [
      "entryId",
      fn.countAll().as("all"),
      fn.countAll().filterWhere("userId", "=", user.id).as("own"),
    ])
    .where(
      "entryId",
      "in",
      entries.map((entry) => entry.id),
    )
    .groupBy("entryId")
    .execute();
}

async function presentEntries(db, user, entries) {
  const counted = await voicesOn(db, user, entries);
  return entries.map((entry) => {
    const { all = 0, own = 0 } = counted.find(({ entryId }) => entryId === entry.id) ?? {};
    const handled = handlesReport(user, entry);
    return {
      ...entry,
      ...shownPhotosOf(entry),
      at: toIso(entry.at),
      meToo: own > 0,
      reportId: handled ? entry.reportId : null,
      voices: handled ? all : null,
    };
  });
}

export const presentEntry = async (db, user, entry) => (await presentEntries(db, user, [entry]))[0];

/** Where a report stands with the board, for its author and its handlers. */
export async function presentReportOnBoard(db, user, report) {
  const entry = await entryOfReport(db, report.id);
  if (!entry) return { entry: null, chosen: null, agreement: null };
  return {
    entry: await presentEntry(db, user, entry),
    chosen: entry,
    agreement: agreementOf(entry),
  };
}

/** The newest entries of the person's own areas if `own` is 1, or of the other areas if it is 0. */
async function newestOfHalf(db, user, { state, areaId, limit }, own, after) {
  const isOwn = rowByRow(inAreas("reports.areaId", user.areaIds));
  const rows = await selectEntries(db)
    .where("entry.orgId", "=", user.orgId)
    .where("entry.state", state ? "=" : "!=", state ?? "ended")
    .where((eb) => (own ? isOwn(eb) : eb.not(isOwn(eb))))
    .$if(Boolean(areaId), (query) => query.where(rowByRow(inAreas("reports.areaId", [areaId]))))
    .$if(Boolean(after), (query) =>
      query.where((eb) => eb(eb.refTuple("entry.at", "entry.id"), "<", eb.tuple(...after))),
    )
    .orderBy("entry.at", "desc")
    .orderBy("entry.id", "desc")
    .limit(limit + 1)
    .execute();
  return rows.map((row) => Object.assign(row, { own }));
}

/** Leaves out a half that can hold nothing, since finding that out would read the whole board. */
function halvesOf({ areaIds }, areaId) {
  if (areaId) return [Number(areaIds.includes(areaId))];
  return areaIds.length > 0 ? [1, 0] : [0];
}

/** Those of the person's own areas first, and the newest first within each half. */
export async function listEntries(db, user, query) {
  const { areaId, limit, cursor } = query;
  const [half = 1, ...after] = readCursor(cursor, z.tuple([z.literal([0, 1]), z.int(), id])) ?? [];
  const rows = [];
  for (const own of halvesOf(user, areaId).filter((each) => each <= half)) {
    if (rows.length > limit) break;
    rows.push(...(await newestOfHalf(db, user, query, own, cursor && own === half && after)));
  }
  const page = toPage(rows, limit, (row) => [row.own, row.at, row.id]);
  return { ...page, items: await presentEntries(db, user, page.items) };
}

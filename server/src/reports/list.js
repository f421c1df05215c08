import { sql } from "kysely";
import { z } from "zod";
import { dialectOf } from "../db/dialect.js";
import { fixed, prepared } from "../db/prepared.js";
import { readCursor, toPage } from "../http/paging.js";
import { asArgument, hintsFor, isSelected, matchesFilter, selectionOf } from "./filter.js";
import { inboxPage } from "./inbox.js";
import { INBOX_KEYS } from "./order.js";
import { presentSummary, summariesOf, withSummary } from "./present.js";
import { completionsOf } from "./vocabulary.js";
import { spellingsOf } from "./words.js";

const place = z.tuple([z.int().min(0), z.int().min(0)]);
const REPORT_NUMBER = /^#?(\d{1,9})$/;

const holdsOneOf = (eb, spellings) =>
  eb.or(spellings.map((word) => eb(sql`' ' || words`, "like", `% ${word}%`)));

/** One person's reports are few enough to search one by one. */
const ownPage = prepared((db, selection, after, { words, size }) =>
  withSummary(db.selectFrom("reports"))
    .where(isSelected(selection))
    .where((eb) => eb.and(words.map((spellings) => holdsOneOf(eb, spellings))))
    .$if(Boolean(after), (query) => query.where(sql`("submittedAt", seq) < (${sql.join(after)})`))
    .orderBy("submittedAt", "desc")
    .orderBy("seq", "desc")
    .limit(sql.lit(size)),
);

async function searchPage(db, viewer, filter, { words, after, size }) {
  const complete = (word) => completionsOf(db, viewer.user.orgId, word);
  const all = [];
  for (const spellings of words) all.push({ any: await Promise.all(spellings.map(complete)) });
  const search = { sought: { all }, keys: INBOX_KEYS, after, ...hintsFor(viewer.user, filter) };
  const page = dialectOf(db)
    .matchReports(db, search)
    .select(["reports.seq", "inboxKey"])
    .where(matchesFilter(viewer, filter))
    .limit(sql.lit(size));
  return summariesOf(db, page).execute();
}

async function findByNumber(db, viewer, filter) {
  const [, number] = REPORT_NUMBER.exec(filter.q) ?? [];
  if (!number) return undefined;
  return withSummary(db.selectFrom("reports"))
    .where("reports.orgId", "=", viewer.user.orgId)
    .where("number", "=", Number(number))
    .where(matchesFilter(viewer, filter))
    .executeTakeFirst();
}

/** `page` holds the `words` to search for, the place to start `after` and the `size`. */
function findPage(db, viewer, filter, page) {
  const selection = selectionOf(viewer, filter);
  const { words, after, size } = page;
  if (filter.mine) return ownPage(db, asArgument(selection), after, fixed({ words, size }));
  if (words.length > 0) return searchPage(db, viewer, filter, page);
  return inboxPage(db, selection, page);
}

export async function listReports(db, viewer, { limit, cursor, ...filter }) {
  const column = filter.mine ? "submittedAt" : "inboxKey";
  const after = readCursor(cursor, place);
  const words = spellingsOf(filter.q ?? "");
  if (filter.q && words.length === 0) return { items: [], nextCursor: null };

  const numbered = await findByNumber(db, viewer, filter);
  const size = limit + (numbered ? 2 : 1);
  let rows = await findPage(db, viewer, filter, { words, after, size });
  // The report whose number was typed comes first on the first page, so it is sorted above all
  // others.
  if (numbered)
    rows = [...(after ? [] : [numbered]), ...rows.filter(({ id }) => id !== numbered.id)];
  const top = [filter.mine ? Number.MAX_SAFE_INTEGER : INBOX_KEYS.to, 0];
  const placeOf = (row) => (row === numbered ? top : [row[column], row.seq]);
  const { items, nextCursor } = toPage(rows, limit, placeOf);
  return { items: items.map((row) => presentSummary(viewer, row)), nextCursor };
}

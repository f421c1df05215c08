import { LRUCache } from "lru-cache";
import { MINUTE } from "../time.js";
import { createStemmer } from "./alike.js";

const NUMBERS_A_READ = 5000;

/** The summaries of an organisation's reports, by number. */
export async function readSummaries(db, orgId, numbers) {
  const summaries = new Map();
  for (let start = 0; start < numbers.length; start += NUMBERS_A_READ) {
    const rows = await db
      .selectFrom("reports")
      .select(["number", "summary"])
      .where("orgId", "=", orgId)
      .where("number", "in", numbers.slice(start, start + NUMBERS_A_READ))
      .execute();
    for (const { number, summary } of rows) summaries.set(number, summary);
  }
  return summaries;
}

/** A report with no text has its form's title as its summary, which says nothing of the problem. */
async function readFormTitles(db, orgId) {
  const rows = await db
    .selectFrom("templateVersions")
    .innerJoin("templates", "templates.id", "templateId")
    .select("title")
    .where("orgId", "=", orgId)
    .execute();
  return new Set(rows.map(({ title }) => title));
}

// An open overview reloads every few seconds, and reading a year's summaries is most of its work.
// What a person sent never changes, so its stems are remembered for a while. A later import can
// reword an imported report or free its number, so those are read each time.
const memories = new LRUCache({
  max: 8,
  ttl: 10 * MINUTE,
  ttlAutopurge: true,
  memoMethod: () => ({ stemmer: createStemmer(), known: new Map() }),
});

/** Gives each of the reports, a map by rising number, the `stems` of its summary. */
export async function addStems(db, orgId, reports) {
  const { stemmer, known } = memories.memo(orgId);
  const unread = [];
  for (const report of reports.values()) {
    report.stems = known.get(report.number);
    if (!report.stems) unread.push(report.number);
  }
  const summaries = await readSummaries(db, orgId, unread);
  const titles = await readFormTitles(db, orgId);
  for (const number of unread) {
    const report = reports.get(number);
    // An import may have been undone since the facts were read.
    const summary = summaries.get(number) ?? "";
    report.stems = titles.has(summary) ? [] : stemmer(summary);
    if (!report.imported) known.set(number, report.stems);
  }
}

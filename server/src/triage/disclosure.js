import { wroteReport } from "@osr/domain/access";
import { MOST_READINGS } from "@osr/domain/privacy";
import { photosOf } from "../reports/photos.js";
import { presentPerson } from "../reports/present.js";
import { readAnswers, readingsOf } from "../sensitive/readings.js";
import { toIso } from "../time.js";

/** A sensitive report's detail with these answers in it. */
export const withAnswers = (detail, answers) =>
  Object.assign(detail, { answers: answers.map((answer) => ({ reportId: detail.id, ...answer })) });

const presentConsent = ({ noticeVersion, givenAt }) =>
  noticeVersion && { version: noticeVersion, givenAt: toIso(givenAt) };

export const presentReading = (viewer, row) => ({
  by: presentPerson(viewer, row),
  at: toIso(row.at),
});

async function readingsFor(db, viewer, report) {
  if (!wroteReport(viewer.user, report)) return { readings: null, readingCount: null };
  const all = readingsOf(db, report.id);
  const latest = await all.limit(MOST_READINGS).execute();
  const counted = all.clearSelect().clearOrderBy().select(db.fn.countAll().as("count"));
  return {
    readings: latest.map((row) => presentReading(viewer, row)),
    readingCount: Number((await counted.executeTakeFirst()).count),
  };
}

/** Adds to a sensitive report's `detail` what every other reply leaves out. This is a reading. */
export async function disclose(tx, viewer, report, detail) {
  const { state, consent, answers } = await readAnswers(tx, viewer.user, report);
  const readings = await readingsFor(tx.db, viewer, report);
  detail.disclosure = { state, consent: presentConsent(consent), ...readings };
  if (state === "held") detail.photos = await photosOf(tx.db, report.id);
  return withAnswers(detail, answers);
}

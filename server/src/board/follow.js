import { boardStateOf } from "@osr/domain/board";
import { announceEntry, removeEntry, updateEntry } from "./entries.js";
import { entryOfReport } from "./queries.js";
import { followersOf, tellFollowers } from "./voices.js";

/* An entry follows its report, so that the board never says more than is true. */

const NEWS = { planned: "board_reopened", fixed: "board_fixed", ended: "board_ended" };

async function keepInStep(tx, entry, report) {
  if (report.managementOnly) return removeEntry(tx, entry);
  const state = boardStateOf(report);
  if (state === entry.state) return announceEntry(tx, entry);
  await updateEntry(tx, entry, { state, at: tx.now });
  await tellFollowers(tx, await followersOf(tx.db, entry), entry, NEWS[state]);
}

const asShown = (report) =>
  [boardStateOf(report), report.managementOnly, report.areaId, report.category].join();

/** One of `ctx.reportWatchers`. */
export async function followReports(tx, changes) {
  for (const { before, after } of changes) {
    if (!before || !after || asShown(before) === asShown(after)) continue;
    const entry = await entryOfReport(tx.db, after.id);
    if (entry) await keepInStep(tx, entry, after);
  }
}

/** When one report's problem goes on in another, so do its entry and those who follow it. */
export async function handOverEntry(tx, from, to) {
  const entry = await entryOfReport(tx.db, from.id);
  if (!entry) return;
  const heir = await entryOfReport(tx.db, to.id);
  if (heir) {
    const followers = await followersOf(tx.db, entry);
    if (heir.state !== entry.state) await tellFollowers(tx, followers, heir, NEWS[heir.state]);
    announceEntry(tx, heir);
    return removeEntry(tx, entry, heir);
  }
  if (to.managementOnly) return removeEntry(tx, entry);
  // The photos were the first report's, and so was any agreement to show them.
  const unpictured = { beforePhotoId: null, afterPhotoId: null, photoAnswers: {} };
  await keepInStep(tx, await updateEntry(tx, entry, { ...unpictured, reportId: to.id }), to);
}

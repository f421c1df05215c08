import { SEVERITIES } from "@osr/domain/model";
import { isHistory } from "@osr/domain/status";

/*
 * The Inbox is sorted by one stored number, `inboxKey`, highest first:
 *
 *   inboxKey = rank × KEYS_PER_RANK + the second of submission
 *
 * So a higher rank always comes first, and within a rank the newest report does. The ranks are:
 *
 *   13 to 18   waiting for review, and someone is in danger now
 *    7 to 12   waiting for review
 *    1 to 6    past review, in any later status
 *    0         imported history, which the Inbox never shows
 *
 * A band's first rank is for reports with no severity, and each point of severity adds one.
 * The keys are stored, so a change to these numbers needs a migration that works them out again.
 */

// More than any count of seconds since 1970, until the year 2106.
const KEYS_PER_RANK = 2 ** 32;
const RANKS_PER_BAND = SEVERITIES.length + 1;

const IMPORTED_RANK = 0;
const REVIEWED_BAND = IMPORTED_RANK + 1;
const WAITING_BAND = REVIEWED_BAND + RANKS_PER_BAND;
const DANGER_BAND = WAITING_BAND + RANKS_PER_BAND;
const END_OF_RANKS = DANGER_BAND + RANKS_PER_BAND;

function bandOf({ status, dangerNow, hurt }) {
  if (status !== "submitted") return REVIEWED_BAND;
  return dangerNow || hurt ? DANGER_BAND : WAITING_BAND;
}

export function inboxKeyOf(report) {
  const rank = isHistory(report) ? IMPORTED_RANK : bandOf(report) + (report.severity ?? 0);
  return rank * KEYS_PER_RANK + Math.floor(report.submittedAt / 1000);
}

/** The keys of a run of ranks. Like the ranks, they include `from` and stop before `to`. */
const keysOfRanks = (from, to) => ({ from: from * KEYS_PER_RANK, to: to * KEYS_PER_RANK });

/** The lowest key that has the same rank as this one. */
export const startOfRank = (key) => key - (key % KEYS_PER_RANK);

export const ALL_KEYS = keysOfRanks(IMPORTED_RANK, END_OF_RANKS);
export const INBOX_KEYS = keysOfRanks(REVIEWED_BAND, END_OF_RANKS);

/** The ranges of keys in which reports of a status and severity lie. */
export function keyRanges(status, severity) {
  if (!severity) return [INBOX_KEYS];
  const bands = status === "submitted" ? [WAITING_BAND, DANGER_BAND] : [REVIEWED_BAND];
  return bands.map((band) => keysOfRanks(band + severity, band + severity + 1));
}

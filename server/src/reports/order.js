/*
 * Inbox order as one number, highest first: a rank, then the second of submission.
 * Ranks rise with severity inside three bands; imported reports lie below them all.
 */
const RANK = 2 ** 32;
const BANDS = { seen: 1, new: 7, danger: 13 };

export function inboxKeyOf({ imported, status, dangerNow, severity, submittedAt }) {
  const band = status !== "submitted" ? BANDS.seen : dangerNow ? BANDS.danger : BANDS.new;
  const rank = imported ? 0 : band + (severity ?? 0);
  return rank * RANK + Math.floor(submittedAt / 1000);
}

const ranks = (first, count) => ({ from: first * RANK, to: (first + count) * RANK });

export const ALL_KEYS = ranks(0, 19);
export const INBOX_KEYS = ranks(BANDS.seen, 18);

/** The ranges of keys, `from` included, in which reports of a status and severity lie. */
export function keyRanges(status, severity) {
  if (!severity) return [INBOX_KEYS];
  const bands = status === "submitted" ? [BANDS.new, BANDS.danger] : [BANDS.seen];
  return bands.map((band) => ranks(band + severity, 1));
}

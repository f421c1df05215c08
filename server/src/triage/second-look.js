import { highestSeverity, secondLookDaysLeft } from "@osr/domain/second-look";
import { Refusal } from "../refusal.js";
import { notPossibleNow } from "../workflow/moves.js";
import { linksOf } from "./links.js";
import { reopenAsNew } from "./reopen.js";
import { eventRows } from "./timeline.js";

/**
 * Opens a report for management about a rejected one, and gives it. The rejected report is neither
 * changed nor signalled: only its author can ask, so any trace there would tell who did.
 */
export async function askSecondLook(tx, user, rejected, { note }) {
  if (rejected.status !== "rejected") throw notPossibleNow();
  const events = await eventRows(tx.db, rejected.id);
  const links = await linksOf(tx.db, user, rejected);
  if (secondLookDaysLeft(rejected, { events, links }, tx.now) === null) {
    throw new Refusal(409, "triage:second_look_over");
  }
  return reopenAsNew(tx, rejected, {
    columns: {
      secondLookOfId: rejected.id,
      managementOnly: true,
      passOn: "never",
      severity: highestSeverity(rejected),
    },
    event: { byUserId: user.id, asAuthor: true, note, data: { reason: "second_look" } },
    spared: events.findLast(({ to }) => to === "rejected").byUserId,
  });
}

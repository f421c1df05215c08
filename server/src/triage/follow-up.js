import { FIXED_STATUSES } from "@osr/domain/model";
import { handOverDuplicates, outcomeOf, tellOutcome } from "../workflow/outcome.js";
import { reopenAsNew } from "./reopen.js";

/**
 * The report in which the author has already taken a problem up again, if any. One that differs in
 * hiding the name is passed over: using it would show that both have the same author. So is one that
 * differs in being for management only, which a supervisor would notice by the missing follow-up.
 * So is a hidden one that was entered on someone's behalf, with which a handler could try out names.
 */
async function successorOf(tx, earlier) {
  const next = await tx.db
    .selectFrom("reports")
    .selectAll()
    .where("orgId", "=", earlier.orgId)
    .where("followUpOfId", "=", earlier.id)
    .execute();
  const found = next.findLast(
    ({ authorId, confidential, enteredById, managementOnly, status }) =>
      authorId === earlier.authorId &&
      confidential === earlier.confidential &&
      !(confidential && enteredById) &&
      managementOnly === earlier.managementOnly &&
      status !== "rejected",
  );
  return found?.fixWorked === false ? successorOf(tx, found) : found;
}

const openFollowUp = (tx, user, earlier, note) =>
  reopenAsNew(tx, earlier, {
    columns: { followUpOfId: earlier.id },
    event: { byUserId: user.id, note: note || null, data: { reason: "fix_failed" } },
  });

/** Sees to it that one report carries on the problem of `earlier`, whose fix did not work. */
export async function carryOn(tx, user, earlier, note) {
  const next = (await successorOf(tx, earlier)) ?? (await openFollowUp(tx, user, earlier, note));
  const duplicates = await handOverDuplicates(tx, earlier, next);
  const outcome = FIXED_STATUSES.includes(next.status) ? outcomeOf(next) : "reopened";
  await tellOutcome(tx, duplicates, outcome, user);
}

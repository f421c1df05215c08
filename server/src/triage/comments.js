import { handlesReport, wroteReport } from "@osr/domain/access";
import { v7 as newId } from "uuid";
import { notifyCommented } from "../notifications/reports.js";
import { changeReport } from "../reports/store.js";
import { firstResponseAfter } from "../workflow/moves.js";
import { commentRows } from "./timeline.js";

/** Gives the comment, and whether it is new: a repeated `clientId` finds the first one. */
export async function addComment(tx, user, report, { text, clientId = null, asHandler }) {
  const earlier = await commentRows(tx.db, report.id);
  const sent =
    clientId && earlier.find((row) => row.clientId === clientId && row.authorId === user.id);
  if (sent) return { comment: sent, created: false };

  const asAuthor = wroteReport(user, report) && !(asHandler && handlesReport(user, report));
  const comment = {
    id: newId(),
    reportId: report.id,
    authorId: user.id,
    asAuthor,
    clientId,
    text,
    at: tx.now,
  };
  await tx.db.insertInto("comments").values(comment).execute();
  await changeReport(tx, report, {
    firstResponseAt: firstResponseAfter(tx, report, user, asAuthor),
  });
  await notifyCommented(
    tx,
    report,
    user,
    earlier.map(({ authorId }) => authorId),
  );
  return { comment, created: true };
}

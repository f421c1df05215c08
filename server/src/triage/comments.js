import { handlesReport, wroteReport } from "@osr/domain/access";
import { v7 as newId } from "uuid";
import { changeReport } from "../reports/store.js";
import { firstResponseAfter } from "./moves.js";

const findSent = (tx, user, report, clientId) =>
  tx.db
    .selectFrom("comments")
    .selectAll()
    .where("reportId", "=", report.id)
    .where("authorId", "=", user.id)
    .where("clientId", "=", clientId)
    .executeTakeFirst();

/** Gives the comment, and whether it is new: a repeated `clientId` finds the first one. */
export async function addComment(tx, user, report, { text, clientId = null, asHandler }) {
  const sent = clientId && (await findSent(tx, user, report, clientId));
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
  return { comment, created: true };
}

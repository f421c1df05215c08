import { handlesReport, wroteReport } from "@osr/domain/access";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { prepared } from "../db/prepared.js";
import { notifyCommented } from "../notifications/reports.js";
import { notAllowed } from "../refusal.js";
import { countGrowth } from "../reports/growth.js";
import { changeReport } from "../reports/store.js";
import { firstResponseAfter } from "../workflow/moves.js";
import { requireRoomForGuest } from "../posters/limits.js";

const sentBefore = prepared((db, key) =>
  db
    .selectFrom("comments")
    .selectAll()
    .where((eb) => eb.and(key)),
);

/** Steps through the index from one author to the next, however many comments each has written. */
const commentersOf = prepared((db, reportId) => {
  const firstAfter = (authorId) => sql`(select min("authorId") from comments
    where "reportId" = ${reportId} and "authorId" > ${authorId})`;
  return db
    .withRecursive(
      "commenters(id)",
      () => sql`(select ${firstAfter(sql.lit(""))}
      union all select ${firstAfter(sql`commenters.id`)} from commenters where id is not null)`,
    )
    .selectFrom("commenters")
    .select("id")
    .where("id", "is not", null);
});

/** Gives the comment, and whether it is new: a repeated `clientId` finds the first one. */
export async function addComment(tx, user, report, given) {
  const { text, clientId = null, asHandler, internal } = given;
  const handles = handlesReport(user, report);
  if (internal && !handles) throw notAllowed();
  const [sent] = clientId
    ? await sentBefore(tx.db, { reportId: report.id, authorId: user.id, clientId })
    : [];
  if (sent) return { comment: sent, created: false };

  await requireRoomForGuest(tx, user, "comments");

  const asAuthor = wroteReport(user, report) && !((asHandler || internal) && handles);
  const circle = report.managementOnly ? "management" : "handlers";
  const comment = {
    id: newId(),
    reportId: report.id,
    authorId: user.id,
    asAuthor,
    internalTo: internal ? circle : null,
    clientId,
    text,
    at: tx.now,
  };
  await countGrowth(tx, report.id, user.id, comment);
  await tx.db.insertInto("comments").values(comment).execute();
  // A note that the author never gets is no response to them.
  if (!internal) {
    await changeReport(tx, report, {
      firstResponseAt: firstResponseAfter(tx, report, user, asAuthor),
    });
  }
  await notifyCommented(
    tx,
    report,
    comment,
    (await commentersOf(tx.db, report.id)).map(({ id }) => id),
  );
  return { comment, created: true };
}

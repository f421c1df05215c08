import {
  boardQuery,
  entry,
  entryChange,
  newEntry,
  photoAnswer,
  reportOnBoard,
} from "@osr/domain/board";
import { pageOf } from "@osr/domain/fields";
import { changingRecord, findAllowed } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { onReport } from "../reports/verbs.js";
import { answerAboutPhotos, editEntry, postEntry, removeEntry } from "./entries.js";
import { followReports } from "./follow.js";
import { listEntries, onEntry, presentEntry, presentReportOnBoard } from "./queries.js";
import { addVoice, removeVoice } from "./voices.js";

const schemaOf = (summary, reply, body) => ({
  summary,
  params: idParams,
  ...(reply && { response: { 200: reply } }),
  ...(body && { body }),
});

export default async function boardRoutes(app) {
  const { ctx } = app;
  ctx.reportWatchers.push(followReports);

  app.get(
    "/board",
    {
      schema: {
        summary: "Fixes and known problems: one's own areas first, then the newest first",
        querystring: boardQuery,
        response: { 200: pageOf(entry) },
      },
    },
    ({ user, query }) => listEntries(ctx.db, user, query),
  );

  app.post(
    "/board",
    {
      config: { access: "triage" },
      schema: {
        summary: "Post a resolved report as a fix, or an open one as a plan",
        body: newEntry,
        response: { 201: entry },
      },
    },
    async ({ org, user, body }, reply) => {
      const posted = await ctx.write(org.id, async (tx) => {
        const report = await findAllowed(tx.db, user, onReport("handle"), body.reportId);
        return presentEntry(tx.db, user, await postEntry(tx, report, body));
      });
      return reply.code(201).send(posted);
    },
  );

  app.get(
    "/board/:id",
    { config: { needs: onEntry("read") }, schema: schemaOf("One entry", entry) },
    ({ user, record }) => presentEntry(ctx.db, user, record),
  );

  app.patch(
    "/board/:id",
    changingRecord(
      onEntry("handle"),
      schemaOf("Change an entry's words or photos", entry, entryChange),
      async (tx, found, { user, body }) =>
        presentEntry(tx.db, user, await editEntry(tx, found, body)),
    ),
  );

  app.delete(
    "/board/:id",
    changingRecord(
      onEntry("handle"),
      schemaOf("Take an entry down"),
      async (tx, found, request, reply) => {
        await removeEntry(tx, found);
        reply.code(204);
      },
    ),
  );

  for (const [method, change, summary] of [
    ["put", addVoice, 'Say "Me too" to an open problem, and follow it'],
    ["delete", removeVoice, 'Take "Me too" back'],
  ]) {
    app[method](
      "/board/:id/me-too",
      changingRecord(onEntry("read"), schemaOf(summary, entry), async (tx, found, { user }) => {
        await change(tx, user, found);
        return presentEntry(tx.db, user, found);
      }),
    );
  }

  app.get(
    "/reports/:id/board",
    {
      config: { needs: onReport("takePart") },
      schema: schemaOf("A report's entry, if it has one", reportOnBoard),
    },
    ({ user, record }) => presentReportOnBoard(ctx.db, user, record),
  );

  app.put(
    "/reports/:id/board/agreement",
    changingRecord(
      onReport("actAsAuthor"),
      schemaOf(
        "Say, as a hidden author, whether the board may show the chosen photos",
        reportOnBoard,
        photoAnswer,
      ),
      async (tx, report, { user, body }) => {
        await answerAboutPhotos(tx, report, body);
        return presentReportOnBoard(tx.db, user, report);
      },
    ),
  );
}

import {
  boardQuery,
  entry,
  entryChange,
  newEntry,
  photoAnswer,
  reportOnBoard,
} from "@osr/domain/board";
import { pageOf } from "@osr/domain/fields";
import { findAllowed } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { onReport } from "../reports/verbs.js";
import { answerAboutPhotos, editEntry, postEntry, removeEntry } from "./entries.js";
import { followReports } from "./follow.js";
import { listEntries, onEntry, presentEntry, presentReportOnBoard } from "./queries.js";
import { addVoice, removeVoice } from "./voices.js";

const routeOn = (needs, summary, reply, body) => ({
  config: { needs },
  schema: {
    summary,
    params: idParams,
    ...(reply && { response: { 200: reply } }),
    ...(body && { body }),
  },
});

export default async function boardRoutes(app) {
  const { ctx } = app;
  ctx.reportWatchers.push(followReports);

  const writeRecord = (request, work) =>
    ctx.write(request.org.id, async (tx) => work(tx, await request.findRecord(tx.db)));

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

  app.get("/board/:id", routeOn(onEntry("read"), "One entry", entry), ({ user, record }) =>
    presentEntry(ctx.db, user, record),
  );

  app.patch(
    "/board/:id",
    routeOn(onEntry("handle"), "Change an entry's words or photos", entry, entryChange),
    (request) =>
      writeRecord(request, async (tx, found) =>
        presentEntry(tx.db, request.user, await editEntry(tx, found, request.body)),
      ),
  );

  app.delete(
    "/board/:id",
    routeOn(onEntry("handle"), "Take an entry down"),
    async (request, reply) => {
      await writeRecord(request, (tx, found) => removeEntry(tx, found));
      return reply.code(204).send();
    },
  );

  for (const [method, change, summary] of [
    ["put", addVoice, 'Say "Me too" to an open problem, and follow it'],
    ["delete", removeVoice, 'Take "Me too" back'],
  ]) {
    app[method]("/board/:id/me-too", routeOn(onEntry("read"), summary, entry), (request) =>
      writeRecord(request, async (tx, found) => {
        await change(tx, request.user, found);
        return presentEntry(tx.db, request.user, found);
      }),
    );
  }

  app.get(
    "/reports/:id/board",
    routeOn(onReport("takePart"), "A report's entry, if it has one", reportOnBoard),
    ({ user, record }) => presentReportOnBoard(ctx.db, user, record),
  );

  app.put(
    "/reports/:id/board/agreement",
    routeOn(
      onReport("actAsAuthor"),
      "Say, as a hidden author, whether the board may show the chosen photos",
      reportOnBoard,
      photoAnswer,
    ),
    (request) =>
      writeRecord(request, async (tx, report) => {
        await answerAboutPhotos(tx, report, request.body);
        return presentReportOnBoard(tx.db, request.user, report);
      }),
  );
}

import {
  action,
  actionChange,
  actionCounts,
  actionDetail,
  actionQuery,
  newAction,
  noFixCheck,
  spotFix,
} from "@osr/domain/actions";
import { pageOf } from "@osr/domain/fields";
import { changingRecord } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { photosOf } from "../reports/photos.js";
import { viewerOf } from "../reports/present.js";
import { onReport } from "../reports/verbs.js";
import { addAction, addNoFix, addSpotFix } from "./add.js";
import { changeAction } from "./change.js";
import { countActions, listActions } from "./list.js";
import { presentAction } from "./present.js";
import { findAction, onAction } from "./queries.js";
import { cancellingResolves } from "./settle.js";

export default async function actionRoutes(app) {
  const { ctx } = app;

  async function presentInFull(db, request, row) {
    const photos = (await photosOf(db, row.reportId)).filter((photo) => photo.actionId === row.id);
    const shown = presentAction(viewerOf(ctx, request), row);
    const resolves = shown.canEdit && (await cancellingResolves(db, [row]));
    return { ...shown, photos, cancellingResolves: resolves };
  }

  const adding = (summary, body, add) =>
    changingRecord(
      onReport("handle"),
      { summary, params: idParams, body, response: { 200: actionDetail, 201: actionDetail } },
      async (tx, report, request, reply) => {
        const { id, created } = await add(tx, request.user, report, request.body);
        reply.code(created ? 201 : 200);
        return presentInFull(tx.db, request, await findAction(tx.db, id));
      },
    );

  app.post(
    "/reports/:id/actions",
    adding("Assign a corrective action; 200 for a repeated clientId", newAction, addAction),
  );

  app.post(
    "/reports/:id/spot-fix",
    adding("Record an action that is already done", spotFix, addSpotFix),
  );

  app.post(
    "/reports/:id/no-fix",
    adding("Record a check that found no fix needed", noFixCheck, addNoFix),
  );

  app.get(
    "/actions",
    {
      schema: {
        summary: "Actions that one owns or oversees: open ones by due date, then the finished",
        querystring: actionQuery,
        response: { 200: pageOf(action) },
      },
    },
    (request) => listActions(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/actions/counts",
    {
      schema: {
        summary: "How many open actions one owns and, if asked, how many one handles",
        querystring: actionQuery.pick({ handled: true, siteId: true }),
        response: { 200: actionCounts },
      },
    },
    (request) => countActions(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/actions/:id",
    {
      config: { needs: onAction("read") },
      schema: { summary: "One action", params: idParams, response: { 200: actionDetail } },
    },
    (request) => presentInFull(ctx.db, request, request.record),
  );

  app.patch(
    "/actions/:id",
    changingRecord(
      onAction("work"),
      {
        summary: "Finish, cancel, reassign, reschedule or reword an open action",
        params: idParams,
        body: actionChange,
        response: { 200: actionDetail },
      },
      async (tx, found, request) => {
        await changeAction(tx, request.user, found, request.body);
        return presentInFull(tx.db, request, await findAction(tx.db, found.id));
      },
    ),
  );
}

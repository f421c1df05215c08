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
import { idParams } from "../http/schemas.js";
import { photosOf } from "../reports/photos.js";
import { viewerOf } from "../reports/present.js";
import { addAction, addNoFix, addSpotFix } from "./add.js";
import { changeAction } from "./change.js";
import { countActions, listActions } from "./list.js";
import { presentAction } from "./present.js";
import { findVisibleAction } from "./queries.js";
import { cancellingResolves } from "./settle.js";

export default async function actionRoutes(app) {
  const { ctx } = app;

  async function loadAction(db, request, id) {
    const row = await findVisibleAction(db, request.user, id);
    const photos = (await photosOf(db, row.reportId)).filter((photo) => photo.actionId === id);
    const shown = presentAction(viewerOf(ctx, request), row);
    const resolves = shown.canEdit && (await cancellingResolves(db, [row]));
    return { ...shown, photos, cancellingResolves: resolves };
  }

  const adding = (summary, body, add) => ({
    schema: { summary, params: idParams, body, response: { 200: actionDetail, 201: actionDetail } },
    handler: (request, reply) =>
      ctx.write(request.org.id, async (tx) => {
        const { id, created } = await add(tx, request.user, request.params.id, request.body);
        reply.code(created ? 201 : 200);
        return loadAction(tx.db, request, id);
      }),
  });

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
        summary: "Actions that one owns or handles: open ones by due date, then the finished",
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
        querystring: actionQuery.pick({ handled: true }),
        response: { 200: actionCounts },
      },
    },
    (request) => countActions(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/actions/:id",
    { schema: { summary: "One action", params: idParams, response: { 200: actionDetail } } },
    (request) => loadAction(ctx.db, request, request.params.id),
  );

  app.patch(
    "/actions/:id",
    {
      schema: {
        summary: "Finish, cancel, reassign, reschedule or reword an open action",
        params: idParams,
        body: actionChange,
        response: { 200: actionDetail },
      },
    },
    (request) =>
      ctx.write(request.org.id, async (tx) => {
        await changeAction(tx, request.user, request.params.id, request.body);
        return loadAction(tx.db, request, request.params.id);
      }),
  );
}

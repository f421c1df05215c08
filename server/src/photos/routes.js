import { photo, PHOTO_LIMITS, photoQuery, photoUploadParams } from "@osr/domain/photos";
import { onAction } from "../actions/queries.js";
import { onCheck } from "../checklists/queries.js";
import { findAllowed } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { createBodyLine } from "../http/turns.js";
import { notFound } from "../refusal.js";
import { onReport } from "../reports/verbs.js";
import { admitToPhoto, isSealedPhoto } from "../sensitive/readings.js";
import { readUpload, UPLOAD_TYPES } from "./body.js";
import {
  addPhoto,
  onPhoto,
  placeOnAction,
  placeOnCheck,
  placeOnReport,
  readPicture,
  screenUpload,
} from "./service.js";

// Two of the largest, or two dozen as the app sends them.
const BYTES_AT_ONCE = 12 * 1024 * 1024;

export default async function photoRoutes(app) {
  const { ctx } = app;
  app.addContentTypeParser(UPLOAD_TYPES, readUpload);

  const waitToRead = createBodyLine(BYTES_AT_ONCE);

  function upload(path, summary, needs, placeOn) {
    const schema = {
      summary,
      description:
        "The body is a JPEG, PNG or WebP. A repeated clientId gives the stored photo. After a 429, send it again when Retry-After says.",
      params: photoUploadParams,
      consumes: UPLOAD_TYPES,
      response: { 200: photo, 201: photo },
    };
    function uploadOf({ user, org, params }) {
      const { data } = photoUploadParams.safeParse(params);
      if (!data) throw notFound();
      return {
        user,
        org,
        clientId: data.clientId,
        findPlace: async (db) => placeOn(db, await findAllowed(db, user, needs, data.id)),
      };
    }
    async function preParsing(request, reply) {
      await waitToRead(request, reply);
      const stored = await screenUpload(ctx, uploadOf(request));
      if (stored) await reply.send(stored);
    }
    const options = { config: { needs }, bodyLimit: PHOTO_LIMITS.bytes, schema, preParsing };
    app.put(path, options, async (request, reply) => {
      const added = await addPhoto(ctx, uploadOf(request), request.body);
      return reply.code(added.created ? 201 : 200).send(added.photo);
    });
  }
  upload(
    "/reports/:id/photos/:clientId",
    "Add a photo to a report that one sent",
    onReport("addPhoto"),
    placeOnReport,
  );
  upload(
    "/checks/:id/photos/:clientId",
    "Add a photo to the report of a failed check that one sent",
    onCheck("addPhoto"),
    placeOnCheck,
  );
  upload(
    "/actions/:id/photos/:clientId",
    "Add a photo of an action's result",
    onAction("work"),
    placeOnAction,
  );

  app.get(
    "/photos/:id",
    {
      config: { needs: onPhoto("read") },
      schema: {
        summary: "A photo as a JPEG",
        params: idParams,
        querystring: photoQuery,
        produces: ["image/jpeg"],
      },
    },
    async ({ user, record, query }, reply) => {
      if (isSealedPhoto(record, record))
        await ctx.write(user.orgId, (tx) => admitToPhoto(tx, user, record));
      const picture = await readPicture(ctx.db, record, query.size);
      // A browser's cache would outlive a sign-out or a change of area.
      return reply.type("image/jpeg").send(picture);
    },
  );
}

import { photo, PHOTO_LIMITS, photoQuery, photoUploadParams } from "@osr/domain/photos";
import { idParams } from "../http/schemas.js";
import { addPhoto, placeOnAction, placeOnReport, readPicture } from "./service.js";

const UPLOAD_TYPES = ["application/octet-stream", "image/jpeg", "image/png", "image/webp"];

export default async function photoRoutes(app) {
  const { ctx } = app;
  app.addContentTypeParser(UPLOAD_TYPES, { parseAs: "buffer" }, async (request, body) => body);

  function upload(path, summary, findPlace) {
    const schema = {
      summary,
      description: "The body is a JPEG, PNG or WebP. A repeated clientId gives the stored photo.",
      params: photoUploadParams,
      consumes: UPLOAD_TYPES,
      response: { 200: photo, 201: photo },
    };
    app.put(path, { bodyLimit: PHOTO_LIMITS.bytes, schema }, async (request, reply) => {
      const { user, params, body } = request;
      const added = await addPhoto(ctx, {
        orgId: user.orgId,
        findPlace: (db) => findPlace(db, user, params.id),
        clientId: params.clientId,
        bytes: body,
      });
      return reply.code(added.created ? 201 : 200).send(added.photo);
    });
  }
  upload("/reports/:id/photos/:clientId", "Add a photo to one's own report", placeOnReport);
  upload("/actions/:id/photos/:clientId", "Add a photo of an action's result", placeOnAction);

  app.get(
    "/photos/:id",
    {
      schema: {
        summary: "A photo as a JPEG",
        params: idParams,
        querystring: photoQuery,
        produces: ["image/jpeg"],
      },
    },
    async ({ user, params, query }, reply) => {
      const picture = await readPicture(ctx.db, user, params.id, query.size);
      // A browser's cache would outlive a sign-out or a change of area.
      return reply.type("image/jpeg").send(picture);
    },
  );
}

import {
  documentMarkChange,
  documentParams,
  letterhead,
  LOGO_LIMITS,
} from "@osr/domain/letterhead";
import { MEGABYTE } from "@osr/domain/transfer";
import { readUpload, UPLOAD_TYPES } from "../photos/body.js";
import { prepareImage } from "../photos/image.js";
import { changeMark, readLetterhead, removeLogo, saveLogo } from "./store.js";

const config = { access: "manageOrganisation" };
const response = { 200: letterhead };

export default async function letterheadRoutes(app) {
  const { ctx } = app;
  app.addContentTypeParser(UPLOAD_TYPES, readUpload);

  const change = (org, work) =>
    ctx.write(org.id, async (tx) => {
      await work(tx.db);
      return readLetterhead(tx.db, org.id);
    });

  app.get(
    "/letterhead",
    { schema: { summary: "The logo, codes and versions that printed documents carry", response } },
    ({ org }) => readLetterhead(ctx.db, org.id),
  );

  app.put(
    "/letterhead/logo",
    {
      config,
      bodyLimit: LOGO_LIMITS.megabytes * MEGABYTE,
      schema: {
        summary: "Set the logo from a JPEG, PNG or WebP",
        consumes: UPLOAD_TYPES,
        response,
      },
    },
    async ({ org, body }) => {
      const { full } = await prepareImage(body, LOGO_LIMITS);
      return change(org, (db) => saveLogo(db, org.id, full));
    },
  );

  app.delete(
    "/letterhead/logo",
    { config, schema: { summary: "Remove the logo", response } },
    ({ org }) => change(org, (db) => removeLogo(db, org.id)),
  );

  app.patch(
    "/letterhead/documents/:document",
    {
      config,
      schema: {
        summary: "Set the code or version of one kind of document; empty text removes it",
        params: documentParams,
        body: documentMarkChange,
        response,
      },
    },
    ({ org, params, body }) => change(org, (db) => changeMark(db, org.id, params.document, body)),
  );
}

import { pageOf, pageQuery } from "@osr/domain/fields";
import {
  fileColumns,
  fileQuery,
  IMPORT_FIELDS,
  importProgress,
  importQuery,
  importResult,
  importReview,
  pastImport,
  reviewQuery,
} from "@osr/domain/transfer";
import { sitesOf } from "../areas/sites.js";
import { idParams } from "../http/schemas.js";
import { notFound } from "../refusal.js";
import { viewerOf } from "../reports/present.js";
import { describeColumns } from "./import/columns.js";
import { findImport, listImports } from "./import/history.js";
import { importTable, previewImport } from "./import/run.js";
import { presentReview, survey } from "./import/survey.js";
import { undoImport } from "./import/undo.js";
import { FILE_BODY, takeFiles, withTable } from "./sheets/table.js";

const route = (schema) => ({ config: { access: "importReports" }, schema });
const fileRoute = (summary, querystring, reply) =>
  route({ summary, ...FILE_BODY, querystring, response: { 200: reply } });

export default async function importRoutes(app) {
  const { ctx } = app;
  takeFiles(app);

  /** A handler that calls `work(viewer, { table, scratch, query })`. */
  const onTable = (work) => (request) => {
    const { query } = request;
    const wanted = IMPORT_FIELDS.map((field) => query[field]).filter(Boolean);
    return withTable(request, wanted, (table, scratch) =>
      work(viewerOf(ctx, request), { table, scratch, query }),
    );
  };

  app.post(
    "/imports/columns",
    fileRoute("List a file's columns, and suggest what each stands for", fileQuery, fileColumns),
    onTable(async ({ org, t }, { table }) => {
      const site = await sitesOf(ctx.db, org.id).select("id").executeTakeFirst();
      return describeColumns(table, t, Boolean(site));
    }),
  );

  app.post(
    "/imports/review",
    fileRoute("Say how a file's dates and wordings would be read", reviewQuery, importReview),
    onTable(async ({ org, t }, { table, query }) =>
      presentReview(await survey(ctx.db, org, table, query), t),
    ),
  );

  app.post(
    "/imports/reports",
    fileRoute("Import a register, or a newer copy of one", importQuery, importResult),
    onTable((viewer, upload) =>
      (upload.query.dryRun ? previewImport : importTable)(ctx, viewer, upload),
    ),
  );

  app.get(
    "/imports",
    route({
      summary: "Past imports, newest first",
      querystring: pageQuery,
      response: { 200: pageOf(pastImport) },
    }),
    (request) => listImports(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/imports/:id",
    route({
      summary: "How far the import with this importId has come",
      params: idParams,
      response: { 200: importProgress },
    }),
    async ({ org, params }) => {
      const found = await findImport(ctx.db, org.id, params.id);
      if (!found) throw notFound();
      return found;
    },
  );

  app.delete(
    "/imports/:id",
    route({ summary: "Undo an import", params: idParams }),
    async ({ org, params }, reply) => {
      await undoImport(ctx, org.id, params.id);
      return reply.code(204).send();
    },
  );
}

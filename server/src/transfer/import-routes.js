import {
  fileColumns,
  fileQuery,
  IMPORT_FIELDS,
  importProgress,
  importQuery,
  importResult,
} from "@osr/domain/transfer";
import { idParams } from "../http/schemas.js";
import { notFound } from "../refusal.js";
import { viewerOf } from "../reports/present.js";
import { describeColumns } from "./import/columns.js";
import { importTable } from "./import/run.js";
import { findProgress } from "./import/store.js";
import { FILE_BODY, takeFiles, withTable } from "./sheets/table.js";

const config = { access: "importReports" };

export default async function importRoutes(app) {
  const { ctx } = app;

  takeFiles(app);

  app.post(
    "/imports/columns",
    {
      config,
      schema: {
        summary: "List a file's columns, and suggest what each stands for",
        ...FILE_BODY,
        querystring: fileQuery,
        response: { 200: fileColumns },
      },
    },
    (request) => withTable(request, [], describeColumns),
  );

  app.post(
    "/imports/reports",
    {
      config,
      schema: {
        summary: "Import past reports",
        ...FILE_BODY,
        querystring: importQuery,
        response: { 200: importResult },
      },
    },
    (request) => {
      const { query } = request;
      const names = IMPORT_FIELDS.map((field) => query[field]).filter(Boolean);
      return withTable(request, names, (table, scratch) =>
        importTable(ctx, viewerOf(ctx, request), { table, scratch, query }),
      );
    },
  );

  app.get(
    "/imports/:id",
    {
      config,
      schema: {
        summary: "How far the import with this importId has come",
        params: idParams,
        response: { 200: importProgress },
      },
    },
    async ({ org, params }) => {
      const progress = await findProgress(ctx.db, org.id, params.id);
      if (!progress) throw notFound();
      return progress;
    },
  );
}

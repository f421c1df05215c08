import { PAYROLL_FIELDS, payrollQuery, payrollResult } from "@osr/domain/enrolment";
import { askFor } from "../transfer/sheets/refusals.js";
import { FILE_BODY, takeFiles, withTable } from "../transfer/sheets/table.js";
import { languageOf } from "../texts.js";
import { importPayroll } from "./import.js";
import { readPayroll } from "./rows.js";

export default async function payrollRoutes(app) {
  takeFiles(app);

  app.post(
    "/imports/people",
    {
      config: { access: "manageOrganisation" },
      schema: {
        summary: "Enrol and update people from a payroll",
        ...FILE_BODY,
        querystring: payrollQuery,
        response: { 200: payrollResult },
      },
    },
    async (request) => {
      const { query, user, headers } = request;
      if (!query.workerId && !query.email) throw askFor("workerId", "payroll.needs_id");
      const names = PAYROLL_FIELDS.map((field) => query[field]).filter(Boolean);
      const rows = await withTable(request, names, (table) => readPayroll(table, query));
      const language = languageOf(headers["accept-language"]);
      return importPayroll(app.ctx, user, rows, { dryRun: query.dryRun, language });
    },
  );
}

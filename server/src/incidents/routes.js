import { deadlineSettings, incidentDeadlines } from "@osr/domain/incidents";
import { MINUTE } from "../time.js";
import { watchClocks } from "./clocks.js";
import { changeDeadlines } from "./record.js";
import { deadlinesOf } from "./settings.js";

export default async function incidentRoutes(app) {
  const { ctx } = app;
  const response = { 200: incidentDeadlines };
  ctx.jobs.add("incident clocks", MINUTE, () => watchClocks(ctx));

  app.get(
    "/incident-deadlines",
    {
      config: { access: "triage" },
      schema: { summary: "The days allowed to tell the insurers and to investigate", response },
    },
    ({ org }) => deadlinesOf(ctx.db, org),
  );

  app.put(
    "/incident-deadlines",
    {
      config: { access: "setTargets" },
      schema: {
        summary: "Set those days; 409 where they follow from the country",
        body: deadlineSettings,
        response,
      },
    },
    ({ org, body }) => ctx.write(org.id, (tx) => changeDeadlines(tx, body)),
  );
}

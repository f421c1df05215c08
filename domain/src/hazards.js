import { z } from "zod";
import { flag, id, pageOf, pageQuery } from "./fields.js";
import { ACTION_STATUSES, CONTROL_LEVELS } from "./model.js";
import { reportSummary } from "./reports.js";
import { exportQuery } from "./transfer.js";
import { risk } from "./triage.js";

export const hazardQuery = exportQuery.omit({ separator: true }).extend({
  ...pageQuery.shape,
  assessed: flag.default(true).describe("With false, the open hazards that lack an assessment"),
});

const answer = z.string().nullable();

const hazard = reportSummary.extend({
  spot: answer,
  task: answer,
  controls: answer.describe("What the author says protects people today"),
  peopleExposed: answer,
  risk: risk.nullable(),
  remainingRisk: risk.nullable(),
  measures: z.array(
    z.object({
      id,
      title: z.string(),
      status: z.enum(ACTION_STATUSES),
      controlLevel: z.enum(CONTROL_LEVELS).nullable(),
    }),
  ),
});

export const hazardPage = pageOf(hazard).extend({
  unassessed: z.number().describe("How many open hazards lack an assessment"),
});

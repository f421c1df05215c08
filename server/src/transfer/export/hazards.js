import { CONTROL_LEVELS } from "@osr/domain/model";
import { factorValuesOf } from "@osr/domain/risk";
import { bytesOf } from "../../db/by-bytes.js";
import {
  assessedAfter,
  describeHazards,
  placeOf,
  withHazardColumns,
} from "../../hazards/queries.js";
import { rowMaker, wordingFor } from "./cells.js";

const unknown = () => null;
const worded = (group, codeOf) => (row, say) =>
  codeOf(row) && say.t(`hazards:${group}.${codeOf(row)}`);
const measuresAt = (level) => (row) =>
  row.measures
    .filter(({ controlLevel }) => controlLevel === level)
    .map(({ title }) => title)
    .join("\n");

/** GTC 45's columns in its order, then those that lead back to the report. */
const COLUMNS = {
  process: unknown,
  place: (row, say) =>
    [row.areaName ?? say.t("domain:noArea"), row.spot].filter(Boolean).join(" · "),
  activity: unknown,
  task: (row) => row.task,
  routine: unknown,
  hazard: (row) => row.summary,
  class: worded("class", (row) => row.hazardClass),
  effects: unknown,
  // A report does not say where its controls act, so it cannot fill the guide's three columns.
  controls: (row) => row.controls,
  atSource: unknown,
  inSurroundings: unknown,
  onPerson: unknown,
  deficiency: (row) => row.values.deficiency,
  exposure: (row) => row.values.exposure,
  probability: (row) => row.values.probability,
  band: worded("band", (row) => row.values.band),
  consequence: (row) => row.values.consequence,
  score: (row) => row.risk.score,
  level: (row) => row.risk.level,
  acceptability: (row, say) => say.code("acceptability", row.risk.level),
  peopleExposed: (row) => row.peopleExposed,
  worstConsequence: (row, say) => say.code("consequence", row.risk.consequence),
  legalRequirement: unknown,
  ...Object.fromEntries(CONTROL_LEVELS.map((level) => [level, measuresAt(level)])),
  otherMeasures: measuresAt(null),
  remainingScore: (row) => row.remainingRisk?.score,
  remainingLevel: (row) => row.remainingRisk?.level,
  report: (row) => row.number,
  submitted: (row, say) => say.moment(row.submittedAt),
  status: (row, say) => say.code("status", row.status),
};

async function rows(db, viewer, reports) {
  const cellsOf = rowMaker(COLUMNS, wordingFor(viewer));
  const hazards = await describeHazards(db, reports);
  return hazards.map((hazard) => cellsOf({ ...hazard, values: factorValuesOf(hazard.risk) }));
}

export const hazardMatrix = {
  plan: (db, { t }) => ({
    headings: Object.keys(COLUMNS).map((key) => t(`hazards:column.${key}`)),
  }),
  recordsAfter: assessedAfter,
  start: null,
  placeOf,
  bytes: bytesOf("reports.answers").as("bytes"),
  select: withHazardColumns,
  rows,
};

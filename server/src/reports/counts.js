import { SENT_STATUSES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { sql } from "kysely";
import { fixed, prepared } from "../db/prepared.js";
import { EVERY } from "./derived.js";
import {
  asArgument,
  isEmpty,
  isSelected,
  isSelectedAsOwn,
  selectionOf,
  statusesOf,
} from "./filter.js";
import { within } from "./scope.js";

const countingOneByOne = (conditionOf) =>
  prepared((db, selection) =>
    db
      .selectFrom("reports")
      .select((eb) =>
        statusesOf(selection.criteria).map((status) =>
          eb.fn.countAll().filterWhere("status", "=", sql.lit(status)).as(status),
        ),
      )
      .where(conditionOf(selection)),
  );

const countSelected = countingOneByOne(isSelected);
const countOwn = countingOneByOne(isSelectedAsOwn);

const totalsWithin = prepared((db, table, reach, columns) =>
  db
    .selectFrom(table)
    .select((eb) => SENT_STATUSES.map((status) => eb.fn.sum(status).as(status)))
    .where(within(reach, table, { areaColumn: "areaKey" }))
    .where((eb) => eb.and(columns)),
);

const totalsOfAuthor = prepared((db, orgId, authorId) => {
  const own = db
    .selectFrom("reports")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("authorId", "=", authorId);
  return db
    .selectFrom("authorCounts")
    .selectAll()
    .select([
      own.where((eb) => eb("fixWorked", "=", eb.lit(false))).as("fixFailed"),
      own
        .where("orgId", "=", orgId)
        .where("noFix", "is not", null)
        .where("fixWorked", "is", null)
        .as("noFix"),
    ])
    .where("authorId", "=", authorId);
});

const negated = (row) =>
  Object.fromEntries(Object.entries(row).map(([status, count]) => [status, -count]));

async function countWithinReach(db, selection) {
  const { reach, criteria } = selection;
  if (isEmpty(reach)) return [];
  if (criteria.overdue) return countSelected(db, asArgument({ ...selection, authorId: null }));
  const everywhere = selection.handlerId ? null : [EVERY];
  const areaIds = reach.areaIds?.map((areaId) => areaId ?? NO_AREA) ?? everywhere;
  const totalsIn = (table) =>
    totalsWithin(
      db,
      fixed(table),
      { ...reach, areaIds },
      {
        category: criteria.category,
        severity: criteria.severity,
        templateId: selection.templateId ?? undefined,
        handlerId: selection.handlerId ?? undefined,
      },
    );
  if (selection.handlerId) return totalsIn("heldCounts");
  const withHandler = criteria.withoutHandler ? await totalsIn("heldCounts") : [];
  return [...(await totalsIn("reportCounts")), ...withHandler.map(negated)];
}

function countAsAuthor(db, selection) {
  const { reach, authorId, areaIds, criteria, templateId, handlerId } = selection;
  if (!authorId) return [];
  const narrowed = [reach, areaIds, templateId, handlerId, ...Object.values(criteria)].some(
    Boolean,
  );
  return narrowed
    ? countOwn(db, asArgument(selection))
    : totalsOfAuthor(db, selection.orgId, authorId);
}

/** How many reports of each status match a filter, from the running totals wherever they can say. */
export async function countReports(db, viewer, filter) {
  const selection = selectionOf(viewer, filter);
  const parts = [
    ...(await countWithinReach(db, selection)),
    ...(await countAsAuthor(db, selection)),
  ];
  const total = (status) => parts.reduce((sum, part) => sum + (part[status] ?? 0), 0);
  const counts = Object.fromEntries(SENT_STATUSES.map((status) => [status, total(status)]));
  return Object.assign(counts, { fixFailed: parts[0]?.fixFailed, noFix: parts[0]?.noFix });
}

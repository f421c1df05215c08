import { handlesReport, hidesAuthor, wroteReport } from "@osr/domain/access";
import { secondLookDaysLeft } from "@osr/domain/second-look";
import { disputeDaysLeft, stepsFor } from "@osr/domain/steps";
import { actionsOfReport } from "../actions/present.js";
import { prepared } from "../db/prepared.js";
import { findAllowed, verbsOn } from "../http/guard.js";
import { incidentFor } from "../incidents/present.js";
import { photosOf } from "../reports/photos.js";
import { presentSummary, withNames } from "../reports/present.js";
import { isSealedPhoto } from "../sensitive/readings.js";
import { findTemplateVersion } from "../templates/versions.js";
import { toIso } from "../time.js";
import { hasLinks, linksOf } from "./links.js";
import { commentRows, eventRows, presentComment, presentTimeline } from "./timeline.js";

/** Nobody waits for an author who has left, but to say so of a hidden one would tell who it was. */
const mayAnswer = ({ user }, report) => hidesAuthor(user, report) || report.authorActive;

function presentDetail(viewer, report, parts) {
  const { template, events, comments = [], links = [], actions = [], photos = [] } = parts;
  const { risk = null, remainingRisk = null, whys = [] } = report.assessment ?? {};
  // Node 20 takes 80 times as long over `{ ...summary, more }`, and keeps its garbage for longer.
  return Object.assign(presentSummary(viewer, report), {
    template,
    formTitle: report.imported ? null : template.title,
    answers: report.answers.map((answer) => ({ reportId: report.id, ...answer })),
    original: report.original,
    risk,
    remainingRisk,
    cause: report.cause,
    whys,
    incident: parts.incident ?? null,
    round: report.round,
    confirmedAt: toIso(report.confirmedAt),
    fixWorked: report.fixWorked,
    disputeDaysLeft: mayAnswer(viewer, report) ? disputeDaysLeft(report, viewer.now) : null,
    secondLookDaysLeft: wroteReport(viewer.user, report)
      ? secondLookDaysLeft(report, { events, links }, viewer.now)
      : null,
    passOn: report.passOn,
    handled: handlesReport(viewer.user, report),
    steps: stepsFor(viewer.user, report, viewer.now),
    links,
    ...presentTimeline(viewer, report, events),
    comments: comments.map((row) => presentComment(viewer, report, row)),
    actions,
    photos: photos.filter((photo) => !isSealedPhoto(report, photo)),
  });
}

/** The detail of a report that was stored a moment ago, with no query. */
export function detailOfNew(viewer, { report, template, event }) {
  const events = [{ displayName: viewer.user.displayName, active: true, ...event }];
  return presentDetail(viewer, report, { template, events });
}

/** Most reports have no row in most of these tables. Knowing which they have saves a query each. */
const PARTS = {
  hasComments: "comments",
  hasActions: "actions",
  hasPhotos: "photos",
  hasIncident: "incidents",
};

const namedRows = prepared((db, id) =>
  withNames(db.selectFrom("reports").selectAll("reports"))
    .select((eb) =>
      Object.entries(PARTS).map(([name, table]) =>
        eb.exists(eb.selectFrom(table).select("reportId").where("reportId", "=", id)).as(name),
      ),
    )
    .select((eb) => hasLinks(eb).as("hasLinks"))
    .where("reports.id", "=", id),
);

const findNamed = async (db, id) => (await namedRows(db, id))[0];

/** Like `onReport`, with the row that `detailOf` takes as the record. */
export const onNamedReport = verbsOn("report", findNamed);

export async function detailOf(db, viewer, report) {
  const { id, orgId, templateId, templateVersion } = report;
  return presentDetail(viewer, report, {
    template: await findTemplateVersion(db, orgId, templateId, templateVersion),
    events: await eventRows(db, id),
    comments: report.hasComments ? await commentRows(db, viewer.user, report) : [],
    links: report.hasLinks ? await linksOf(db, viewer.user, report) : [],
    actions: report.hasActions ? await actionsOfReport(db, viewer, report) : [],
    photos: report.hasPhotos ? await photosOf(db, id) : [],
    incident: report.hasIncident ? await incidentFor(db, viewer.user, report) : null,
  });
}

/** A report's detail, or a 404 if it is absent or the viewer may not read it. */
export const loadDetail = async (db, viewer, id) =>
  detailOf(db, viewer, await findAllowed(db, viewer.user, onNamedReport("read"), id));

/** The reply to a step that the viewer just took, even one that sent the report to another area. */
export const detailAfterStep = async (db, viewer, id) =>
  detailOf(db, viewer, await findNamed(db, id));

import { formatDay } from "../../../helpers/dates";
import { html } from "../../../helpers/print";
import { joined, LABELLED_CSS, labelledSection, labelledTable } from "../../../helpers/printTables";
import { answerRows } from "../../forms";
import { asSentText, filingText, findingsOf, linkLine, statusText } from "../../reports";
import { timelineItems } from "./timelineItems";

const CSS = `${LABELLED_CSS}
  img { max-width: 48%; max-height: 70mm; margin: 4pt 6pt 0 0; vertical-align: top; }
`;

const moment = (instant) => formatDay(instant, "D MMM YYYY, HH:mm");

function pictures(t, report, actionId) {
  const photos = report.photos.filter((photo) => photo.actionId === actionId);
  if (photos.length === 0) return null;
  return photos.map(({ uri }) =>
    uri
      ? html`<img src="${uri}" alt="${t("caseFile.photo")}" />`
      : html`<span class="muted">${t("caseFile.photoMissing")} </span>`,
  );
}

const factRows = (t, report) =>
  [
    [t("filter.status"), statusText(t, report)],
    ...["areaId", "category", "severity"].map((name) => [
      t(`filter.${name}`),
      filingText(t, name, report),
    ]),
    [t("flag.dangerNow"), report.dangerNow && t("domain:yes")],
    [t("flag.hurt"), report.hurt && t("domain:yes")],
    [t("timeline.corrected"), asSentText(t, report)],
    [t("caseFile.author"), nameOf(t, report.author, report.confidential)],
    [t("caseFile.sent"), moment(report.submittedAt)],
    [t("domain:status.resolved"), report.resolvedAt && moment(report.resolvedAt)],
    [
      t("close.question"),
      report.fixWorked !== null && t(report.fixWorked ? "domain:yes" : "domain:no"),
    ],
    [t("related.title"), ...report.links.map((link) => linkLine(t, link))],
  ].filter(([, value]) => value);

function actionRow(t, report, action) {
  const { title, status, overdue, controlLevel, owner, dueDate, firstDueDate, doneAt } = action;
  return [
    title,
    joined(
      overdue ? t("actions:overdue") : t(`domain:actionStatus.${status}`),
      doneAt && moment(doneAt),
      controlLevel && t(`domain:controlLevel.${controlLevel}`),
      action.purpose && t(`domain:purpose.${action.purpose}`),
    ),
    joined(
      owner.displayName,
      action.onTheSpot
        ? !action.noFix && t("timeline.fixed_on_the_spot")
        : t("timeline.due", { day: formatDay(dueDate) }),
      firstDueDate !== dueDate && t("caseFile.firstDue", { day: formatDay(firstDueDate) }),
    ),
    action.description,
    action.doneNote ?? action.cancelReason,
    pictures(t, report, action.id),
  ];
}

// Paper gets passed around, so a hidden name stays off it even when its owner prints.
const nameOf = (t, person, hidden) => (hidden ? t("domain:nameHidden") : person?.displayName);

const printedAnswers = (t, report) =>
  report.sensitive
    ? [[t("consent:sealed.title"), t("consent:sealed.inPrint")]]
    : answerRows(report).map(({ label, text }) => [label, text ?? "—"]);

/** A report's whole story, for `printDocument`. Its photos carry a data `uri`, or null. */
export function caseFile(t, org, report) {
  const title = t("caseFile.title", { number: report.number });
  const photos = pictures(t, report, null);
  const body = html`
    <h1>${title}</h1>
    <p class="muted">
      ${joined(org.name, report.template.title, t("caseFile.printed", { at: moment(new Date()) }))}
    </p>
    ${labelledTable(factRows(t, report))}
    ${labelledSection(t("forms:answers.title"), [
      ...printedAnswers(t, report),
      ...(photos ? [[t("caseFile.photos"), photos]] : []),
    ])}
    ${labelledSection(
      t("findings.title"),
      findingsOf(t, report).map((found) => [found.title, ...found.lines]),
    )}
    ${labelledSection(
      t("caseFile.actions"),
      report.actions.map((action) => actionRow(t, report, action)),
    )}
    ${labelledSection(
      t("timeline.title"),
      timelineItems(t, report).map((item) => [
        moment(item.at),
        joined(item.title, nameOf(t, item.by, item.nameHidden)),
        item.detail,
        item.note,
      ]),
    )}
    ${labelledSection(
      t("comments.title"),
      // Paper can reach the author, so internal notes stay off it.
      report.comments
        .filter(({ internal }) => !internal)
        .map(({ at, author, nameHidden, text }) => [
          joined(moment(at), nameOf(t, author, nameHidden)),
          text,
        ]),
    )}
  `;
  return { document: "caseFile", title, body, css: CSS };
}

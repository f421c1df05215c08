import { BASIC_CAUSES, IMMEDIATE_CAUSES, INJURY_FIELDS } from "@osr/domain/incidents";
import { formatDay } from "../../../helpers/dates";
import { html } from "../../../helpers/print";
import { joined, LABELLED_CSS, labelledSection, labelledTable } from "../../../helpers/printTables";
import { areaText, eventDaysText, eventTitle } from "../../reports";

const CSS = `${LABELLED_CSS}
  .signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 0 14mm; break-inside: avoid; }
  .signatures p { margin-top: 18mm; padding-top: 3pt; border-top: 1px solid; }
`;

const BLANK_SIGNERS = ["", "", ""];

const orDash = (lines) => (lines.some(Boolean) ? lines : ["—"]);
const dayOr = (day, otherwise) => (day ? formatDay(day) : otherwise);

function eventRows(t, report) {
  const { incident } = report;
  const step = (done, due) =>
    joined(dayOr(done, t("paper.pending")), due && t("paper.due", { day: formatDay(due) }));
  return [
    [t("events:title"), eventTitle(incident), eventDaysText(incident)],
    [t("paper.place"), areaText(t, report)],
    [t("paper.reported"), report.summary],
    incident.type === "accident" && [
      t("field.notifiedOn"),
      step(incident.notifiedOn, incident.notifyBy),
      incident.filingNumber && t("events:filing", { filing: incident.filingNumber }),
    ],
    [t("field.finishedOn"), step(incident.investigatedOn, incident.investigateBy)],
  ].filter(Boolean);
}

const actionRow = (t, { title, owner, dueDate, status, controlLevel }) => [
  title,
  joined(owner.displayName, t("paper.due", { day: formatDay(dueDate) })),
  joined(
    t(`domain:actionStatus.${status}`),
    controlLevel && t(`domain:controlLevel.${controlLevel}`),
  ),
];

/** An investigation to sign, for `printDocument`. It does not say who sent the report. */
export function investigationPaper(t, org, report) {
  const { injured, investigation, type } = report.incident;
  const title = t("paper.title", { number: report.number });
  const rowsOf = (source, names) =>
    names.map((name) => [t(`field.${name}`), ...orDash([source?.[name]].flat())]);
  const actions = report.actions.filter(({ status }) => status !== "cancelled");
  const signers = investigation?.team.length > 0 ? investigation.team : BLANK_SIGNERS;
  const body = html`
    <h1>${title}</h1>
    <p class="muted">${joined(org.name, type === "accident" && t("paper.healthData"))}</p>
    ${labelledTable(eventRows(t, report))}
    ${type === "accident" && labelledSection(t("injured"), rowsOf(injured, INJURY_FIELDS))}
    ${labelledSection(t("investigation"), rowsOf(investigation, ["account", "witnesses"]))}
    ${labelledSection(t("immediateCauses"), rowsOf(investigation, IMMEDIATE_CAUSES))}
    ${labelledSection(t("basicCauses"), rowsOf(investigation, BASIC_CAUSES))}
    ${labelledSection(
      t("paper.actions"),
      actions.map((action) => actionRow(t, action)),
    )}
    <h2>${t("paper.signatures")}</h2>
    <div class="signatures">
      ${signers.map((name) => html`<p>${name}<br /><span class="muted">${t("paper.sign")}</span></p>`)}
    </div>
  `;
  return { document: "investigation", title, body, css: CSS };
}

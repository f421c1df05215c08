import { formatDay } from "../../../helpers/dates";
import { html, printDocument } from "../../../helpers/print";
import { i18n } from "../../../locales/i18n";
import { answerRows } from "../../forms";

export const MOST_PRINTED = 1000;

const t = (key, values) => i18n.t(`checks:${key}`, values);

/** Paper is read long after it was printed, so it has the whole date. */
const whenOf = (check) => formatDay(check.submittedAt, "D MMM YYYY, HH:mm");
const whereOf = (check) => check.areaName ?? i18n.t("domain:noArea");
const resultOf = ({ passed, reportNumber: number }) =>
  passed ? i18n.t("checking:passed") : `${i18n.t("checking:failed")} · ${t("report", { number })}`;

const rowOf = (cells) =>
  html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

export function printCheck(check) {
  const facts = [whenOf(check), check.author.displayName, whereOf(check)];
  const answers = answerRows(check).map(({ label, text, failed }) =>
    rowOf([label, text ?? "–", failed && html`<b>${i18n.t("checking:failed")}</b>`]),
  );
  const body = html`<h1>${check.formTitle}</h1>
    <p>${facts.join(" · ")}</p>
    <p><b>${resultOf(check)}</b></p>
    <table>
      ${answers}
    </table>`;
  return printDocument({ document: "check", title: check.formTitle, body });
}

export function printChecks({ checks, scope, isCut }) {
  const headings = ["when", "form", "who", "where", "result"].map(
    (name) => html`<th>${t(name)}</th>`,
  );
  const rows = checks.map((check) =>
    rowOf([
      whenOf(check),
      html`${check.formTitle}<br /><span class="muted">${check.summary}</span>`,
      check.author.displayName,
      whereOf(check),
      resultOf(check),
    ]),
  );
  const body = html`<h1>${t("title")}</h1>
    <p>${scope}</p>
    ${isCut && html`<p><b>${t("printCut", { count: checks.length })}</b></p>`}
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      ${rows}
    </table>`;
  return printDocument({
    document: "checkList",
    title: t("title"),
    body,
    css: "body { font-size: 9pt; overflow-wrap: break-word; }",
  });
}

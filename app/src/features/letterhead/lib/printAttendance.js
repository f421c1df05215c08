import { printTheme } from "../../../assets/theme";
import { formatDay } from "../../../helpers/dates";
import { html, printDocument } from "../../../helpers/print";
import { i18n } from "../../../locales/i18n";

// Sixteen lines fill a page of either Letter or A4. Some are always left for whoever else comes.
const FEWEST_LINES = 16;
const SPARE_LINES = 4;

const { outline } = printTheme.colors;
const CSS = `
  body { font-size: 10pt; }
  h2, p { margin: 0 0 2mm; }
  table { width: calc(100% - 2px); margin-top: 3mm; table-layout: fixed; }
  th, td { border: 1px solid ${outline}; vertical-align: middle; }
  td { height: 6.5mm; }
  footer { width: 80mm; margin-top: 14mm; border-top: 1px solid ${outline}; break-inside: avoid; }
`;
const COLUMN_WIDTHS = { number: 7, name: 33, id: 18, job: 18, signature: 24 };

const t = (key, values) => i18n.t(`letterhead:attendance.${key}`, values);

/** A sheet for those who come to a course to sign. `people` are written in beforehand. */
export function printAttendance({ org, course, people }) {
  const names = people
    .map(({ displayName }) => displayName)
    .sort((left, right) => left.localeCompare(right, i18n.language));
  const lines = Array.from(
    { length: Math.max(FEWEST_LINES, names.length + SPARE_LINES) },
    (empty, index) =>
      html`<tr>
        <td>${index + 1}</td>
        <td>${names[index]}</td>
        <td></td>
        <td></td>
        <td></td>
      </tr>`,
  );
  const headings = Object.entries(COLUMN_WIDTHS).map(
    ([name, width]) => html`<th style="width: ${width}%">${t(name)}</th>`,
  );
  const body = html`<h1>${t("title")}</h1>
    <h2>${course.title}</h2>
    <p>
      ${org.name} · ${formatDay(course.date, "D MMM YYYY")} ·
      ${t("owner", { name: course.owner.displayName })}
    </p>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      ${lines}
    </table>
    <footer>${t("trainer")}</footer>`;
  const title = `${t("title")}: ${course.title}`;
  return printDocument({ document: "attendance", title, body, css: CSS });
}

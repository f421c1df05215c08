import { toString as drawCode } from "qrcode";
import { printTheme } from "../../../assets/theme";
import { html, printDocument, trusted } from "../../../helpers/print";
import { i18n } from "../../../locales/i18n";
import { emergencyAt } from "../../areas";

/** A quarter of the code may be stained or torn and it still scans. */
export const ERROR_CORRECTION = "Q";

/** Without a `form` the worker chooses one. If `keys` has one for the area, it lets guests in. */
export function posterLink({ server, form, keys }, area) {
  const parts = Object.entries({ areaId: area.id, templateId: form?.id, poster: keys[area.id] });
  return `${server}/app/report?${new URLSearchParams(parts.filter(([, value]) => value))}`;
}

const LONG_TITLE = 36;
const { colors, tones } = printTheme;
// A poster fits both Letter and A4; the code takes the room that the words leave.
const CSS = `
  .page { display: flex; flex-direction: column; width: 178mm; height: 240mm; margin: 0 auto; }
  .letterhead { height: 12mm; }
  section { display: flex; flex: 1; flex-direction: column; text-align: center; }
  header { padding: 9mm 8mm; border-radius: 8mm; color: ${colors.onGradient};
    background: linear-gradient(135deg, ${colors.gradient.join(", ")}); }
  h1 { font-size: 36pt; line-height: 1.1; color: inherit; }
  h1.long { font-size: 18pt; overflow-wrap: anywhere; }
  header p { margin: 0; font-size: 18pt; }
  h2 { margin: 6mm 0 0; font-size: 24pt; line-height: 1.2; }
  h2 + p { margin: 0; font-size: 13pt; }
  svg { flex: 1 1 0; min-height: 40mm; width: 100%; }
  ol { margin: 0 auto; font-size: 15pt; text-align: left; }
  aside { margin-top: 4mm; padding: 3mm 6mm; border-radius: 4mm;
    color: ${tones.red.text}; background: ${tones.red.fill}; }
  aside strong { display: block; font-size: 14pt; }
  footer { margin-top: 3mm; font-size: 9pt; }
`;

const words = (key) => i18n.t(`forms:posters.${key}`);

function emergencyNote({ emergencyInstruction, emergencyPhone }) {
  if (!emergencyInstruction && !emergencyPhone) return null;
  return html`<aside>
    <strong>${words("emergency")}</strong>${emergencyInstruction}<strong>${emergencyPhone}</strong>
  </aside>`;
}

async function poster(target, org, area) {
  const { form } = target;
  const link = posterLink(target, area);
  const answering = target.keys[area.id]
    ? [i18n.t("posterKeys:answer"), i18n.t("posterKeys:paper")]
    : [words(form ? "fillIn" : "describe"), words("hideName")];
  const code = await drawCode(link, { type: "svg", errorCorrectionLevel: ERROR_CORRECTION });
  return html`<section>
    <header>
      <h1 class="${form?.title.length > LONG_TITLE ? "long" : ""}">
        ${form?.title ?? words("headline")}
      </h1>
      <p>${words(form ? "callToForm" : "call")}</p>
    </header>
    <h2>${area.ownName}</h2>
    <p class="muted">${[org.name, area.site?.name].filter(Boolean).join(" · ")}</p>
    ${trusted(code)}
    <ol>
      <li>${words("scan")}</li>
      <li>${answering.join(" ")}</li>
      <li>${words("follow")}</li>
    </ol>
    ${emergencyNote(emergencyAt(area.site, org))}
    <footer class="muted">${link}</footer>
  </section>`;
}

/** One page for each area. */
export async function printPosters(target, org, areas) {
  const pages = await Promise.all(areas.map((area) => poster(target, org, area)));
  return printDocument({ document: "poster", title: words("title"), pages, css: CSS });
}

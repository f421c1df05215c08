import { printTheme } from "../../../assets/theme";
import { formatDay } from "../../../helpers/dates";
import { html, printDocument } from "../../../helpers/print";
import { checks, indicators, summary } from "./figures";
import { note, section } from "./paper";
import { accidents, actions, fixed, serious, training } from "./records";
import { isMonth, periodName, say } from "./words";

const { colors, tones } = printTheme;

const CSS = `
  body { font-size: 9pt; line-height: 1.35; }
  p { margin: 3pt 0; }
  h2 { padding-bottom: 3pt; border-bottom: 1.5pt solid ${colors.accent}; }
  h2 + p, h3 { break-after: avoid; }
  h3 { margin: 10pt 0 2pt; font-size: 10pt; }
  table { table-layout: fixed; }
  th, td { padding: 2.5pt 6pt 2.5pt 0; }
  small { display: block; font-size: 8pt; color: ${colors.muted}; }
  .red { color: ${tones.red.text}; }
  .green { color: ${tones.green.text}; }
  .closing { break-inside: avoid; }
  .line { height: 20pt; border-bottom: 1px solid ${colors.border}; }
  .signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 0 24pt; }
  .signatures p { margin-top: 44pt; padding-top: 3pt; border-top: 1px solid ${colors.text}; }
`;

const SECTIONS = [summary, indicators, accidents, serious, actions, checks, training, fixed];
const SIGNERS = ["chair", "secretary", "lead", "management"];
const BLANK_LINES = 5;

const closing = () =>
  html`<div class="closing">
    ${section("agreed", Array(BLANK_LINES).fill(html`<div class="line"></div>`))}
    <div class="signatures">
      ${SIGNERS.map((name) => html`<p>${say(`signer.${name}`)}<small>${say("signHere")}</small></p>`)}
    </div>
  </div>`;

/** `pack` is a reply of GET /pack, and `place` names the organisation and any site. */
export function printPack(pack, place) {
  const { period } = pack.current;
  const title = say(isMonth(period) ? "heading.month" : "heading.year", {
    period: periodName(period),
  });
  const body = html`<h1>${title}</h1>
    <p><b>${place}</b></p>
    ${note(say("about.pack", { day: formatDay(pack.today) }))}
    ${SECTIONS.map((sectionOf) => sectionOf(pack))} ${closing()}`;
  return printDocument({ document: "pack", title, body, css: CSS });
}

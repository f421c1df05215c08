import { toString as drawCode } from "qrcode";
import { printTheme } from "../../../assets/theme";
import { formatDay } from "../../../helpers/dates";
import { html, printDocument, trusted } from "../../../helpers/print";
import { slipLink } from "../../../helpers/server";
import { i18n } from "../../../locales/i18n";

const SLIPS_A_PAGE = 8;

// Two columns of four fit both Letter and A4.
const CSS = `
  @page { margin: 10mm; }
  section { display: grid; grid-template-columns: 95mm 95mm; grid-auto-rows: 62mm; }
  .letterhead { height: 9mm; margin-bottom: 1mm; }
  article { box-sizing: border-box; padding: 3mm 4mm; overflow: hidden; font-size: 8pt;
    line-height: 1.25; border: 0.2mm dashed ${printTheme.colors.outline}; }
  h2, .place { margin: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  h2 { font-size: 12pt; }
  article div { display: flex; gap: 2mm; align-items: center; }
  svg { flex: none; width: 32mm; height: 32mm; }
  strong { display: block; font: bold 14pt ui-monospace, monospace; }
  ol, p { margin: 0; }
  ol { padding-left: 4mm; }
`;

const t = (key, values) => i18n.t(`enrolment:slip.${key}`, values);

/** What to do with a slip, in two steps. */
export const stepsOf = (server, { usesEmail }) => [
  t("scan", { address: server.replace("https://", "") }),
  t(usesEmail ? "enterEmail" : "enterId"),
];

async function drawSlip({ server, org }, slip) {
  const code = await drawCode(slipLink(server, slip.activationCode), { type: "svg" });
  return html`<article>
    <h2>${slip.displayName}</h2>
    <p class="place muted">${[slip.place, org.name].filter(Boolean).join(" · ")}</p>
    <div>
      ${trusted(code)}
      <p>
        ${t("code")}<strong>${slip.activationCode}</strong>
        ${t("until", { day: formatDay(slip.expiresAt) })}
      </p>
    </div>
    <ol>
      ${stepsOf(server, slip).map((step) => html`<li>${step}</li>`)}
    </ol>
  </article>`;
}

/** Cut-out slips, with those of one `place` together. None holds a worker id, which only admins may see. */
export async function printSlips(setting, slips) {
  const sorted = [...slips].sort((left, right) => left.place.localeCompare(right.place));
  const pages = [];
  for (let start = 0; start < sorted.length; start += SLIPS_A_PAGE) {
    const page = sorted.slice(start, start + SLIPS_A_PAGE).map((slip) => drawSlip(setting, slip));
    pages.push(html`<section>${await Promise.all(page)}</section>`);
    // Thousands of codes take seconds to draw, and the screen should not freeze meanwhile.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return printDocument({ document: "slips", title: t("title"), pages, css: CSS });
}

import { fetchLetterhead } from "../api/letterhead";
import { printTheme } from "../assets/theme";
import { i18n } from "../locales/i18n";
import { logError } from "./log";
import { printPage } from "./printPage";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value == null || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value but other `html` results. Lists are joined. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((text, part, index) => text + render(values[index - 1]) + part));

/** Markup that the app made itself, such as a drawn SVG. Never anything that a user typed. */
export const trusted = (text) => new Markup(text);

const { colors } = printTheme;
const BASE_CSS = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.45 system-ui, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  h1 { margin: 0 0 4pt; font-size: 19pt; color: ${colors.primary}; }
  h2 { margin: 16pt 0 6pt; font-size: 13pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4pt 6pt; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  tr, img, svg { break-inside: avoid; }
  .muted { color: ${colors.muted}; }
  .page:not(:last-child) { break-after: page; }
  .letterhead { display: flex; flex: none; align-items: center; height: 14mm; margin-bottom: 4mm; }
  .letterhead > img { width: auto; height: auto; max-width: 60mm; max-height: 100%; margin: 0; border-radius: 0; }
  .letterhead > span { margin-left: auto; font-size: 9pt; line-height: 1.3; text-align: right; white-space: pre-line; }
`;
const LETTERHEAD_WAIT_MS = 8000;

/** A document's code and version in words, as far as it has them. */
export const markLines = (mark) =>
  ["code", "version"]
    .filter((name) => mark?.[name])
    .map((name) => i18n.t(`common:printed.${name}`, mark));

async function letterheadOf(document) {
  try {
    const { logo, documents } = await fetchLetterhead({ timeout: LETTERHEAD_WAIT_MS });
    const lines = markLines(documents.find((mark) => mark.document === document));
    if (!logo && lines.length === 0) return null;
    return html`<div class="letterhead">
      ${logo && html`<img alt="" src="${logo}" />`}<span>${lines.join("\n")}</span>
    </div>`;
  } catch (error) {
    // What is on screen can be printed without a connection.
    logError("fetching the letterhead", error);
    return null;
  }
}

/**
 * Opens the system's print dialog, which can also save a PDF. `body` comes from `html`, and is
 * headed by the organisation's logo and by the code and version of `document`, one of the domain's
 * `DOCUMENTS`. For sheets that will be parted, give `pages` instead: each is headed alike.
 */
export async function printDocument({ document, title, body, pages = [body], css = "" }) {
  const letterhead = await letterheadOf(document);
  const page = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trusted(`<style>${BASE_CSS}${css}</style>`)}
      </head>
      <body>
        ${pages.map((content) => html`<div class="page">${letterhead}${content}</div>`)}
      </body>
    </html>`;
  return printPage(page.text);
}

import { printTheme } from "../assets/theme";
import { i18n } from "../locales/i18n";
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
`;

/** Opens the system's print dialog, which can also save a PDF. `body` comes from `html`. */
export function printDocument({ title, body, css = "" }) {
  const page = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trusted(`<style>${BASE_CSS}${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return printPage(page.text);
}

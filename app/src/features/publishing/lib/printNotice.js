import { printTheme } from "../../../assets/theme";
import { formatDay } from "../../../helpers/dates";
import { html, printDocument } from "../../../helpers/print";
import { i18n } from "../../../locales/i18n";
import { fetchEntries, placeAndDay, textOf } from "../../board";
import { photoDataUri } from "../../photos";
import { picturesOf } from "./sides";

const MOST = { fixed: 4, planned: 4 };

const { colors, tones } = printTheme;
const CSS = `
  header { padding: 6mm 8mm; border-radius: 6mm; color: ${colors.onGradient};
    background: linear-gradient(135deg, ${colors.gradient.join(", ")}); }
  h1 { font-size: 28pt; line-height: 1.1; color: inherit; }
  h2 { margin: 6mm 0 0; font-size: 18pt; color: ${tones.purple.text}; }
  h3 { margin: 0; font-size: 15pt; line-height: 1.2; }
  p { margin: 1mm 0 0; font-size: 12pt; white-space: pre-line; }
  p.muted, figcaption { font-size: 9pt; }
  article { display: flex; gap: 3mm; padding: 3mm 0; border-bottom: 1px solid ${colors.border};
    break-inside: avoid; }
  article div { flex: 1; }
  figure { margin: 0; }
  img { display: block; width: 40mm; height: 30mm; object-fit: cover; border-radius: 2mm; }
  footer { margin-top: 5mm; font-size: 14pt; font-weight: bold; color: ${colors.primary}; }
`;

const figure = async ({ side, id }) =>
  html`<figure>
    <img alt="" src="${await photoDataUri(id)}" />
    <figcaption>${i18n.t(`publishing:side.${side}`)}</figcaption>
  </figure>`;

const article = async (entry) =>
  html`<article>
    <div>
      <h3>${entry.title}</h3>
      <p>${textOf(i18n.t, entry)}</p>
      <p class="muted">${placeAndDay(entry)}</p>
    </div>
    ${await Promise.all(picturesOf(entry).map(figure))}
  </article>`;

async function articlesOf(state, area) {
  const { items } = await fetchEntries({ state, areaId: area?.id, limit: MOST[state] });
  return Promise.all(items.map(article));
}

/** The first fixes and plans of the board, as a notice for the wall. */
export async function printNotice(org, area) {
  const [fixes, plans] = await Promise.all(["fixed", "planned"].map((s) => articlesOf(s, area)));
  const plansHeading = i18n.t("board:heading.planned");
  const title = fixes.length > 0 ? i18n.t("board:heading.fixed") : plansHeading;
  const body = html`<header>
      <h1>${title}</h1>
      <p>${[org.name, area?.name, formatDay(new Date())].filter(Boolean).join(" · ")}</p>
    </header>
    ${fixes} ${fixes.length > 0 && plans.length > 0 && html`<h2>${plansHeading}</h2>`} ${plans}
    <footer>${i18n.t("publishing:call")}</footer>`;
  return printDocument({ document: "notice", title, body, css: CSS });
}

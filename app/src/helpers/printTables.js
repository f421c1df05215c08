import { html } from "./print";

export const LABELLED_CSS = `
  th { width: 32%; font-weight: 600; }
  p { margin: 0 0 3pt; }
  .typed { white-space: pre-wrap; }
`;

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

/** A table from `[label, ...lines]` rows. Lines that are empty are left out. */
export const labelledTable = (rows) =>
  html`<table>
    ${rows.map(
      ([label, ...lines]) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${lines.filter(Boolean).map((line) => html`<p class="typed">${line}</p>`)}</td>
        </tr>`,
    )}
  </table>`;

export const labelledSection = (title, rows) =>
  rows.length > 0 &&
  html`<h2>${title}</h2>
    ${labelledTable(rows)}`;

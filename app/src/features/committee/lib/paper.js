import { formatNumber } from "../../../helpers/numbers";
import { html } from "../../../helpers/print";
import { say } from "./words";

/* The parts from which the pack's sections are made. */

/** A tone is never the only sign: the words say the same on a black-and-white printer. */
export const marked = (words, tone) => (tone ? html`<b class="${tone}">${words}</b>` : words);

export const note = (words) => html`<p class="muted">${words}</p>`;

export const withDetail = (words, detail) =>
  html`${words}${detail && html`<small>${detail}</small>`}`;

/** `columns` are `[heading, cellOf(row), width]`, the width in percent. */
export const table = (rows, columns) =>
  html`<table>
    <thead>
      <tr>
        ${columns.map(([heading, , width]) => html`<th style="width: ${width}%">${heading}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (row) =>
        html`<tr>
          ${columns.map(([, cellOf]) => html`<td>${cellOf(row)}</td>`)}
        </tr>`,
    )}
  </table>`;

/** A list of the server's as a table, which says so if it is empty or was cut short. */
export function listing({ items, total = items.length }, columns) {
  if (total === 0) return note(say("none"));
  const left = total - items.length;
  return [table(items, columns), left > 0 && note(say("more", { number: formatNumber(left) }))];
}

export const section = (name, ...parts) =>
  html`<h2>${say(`section.${name}`)}</h2>
    ${parts}`;

export const subheading = (name) => html`<h3>${say(`section.${name}`)}</h3>`;

import { randomUUID } from "node:crypto";
import { LIMITS } from "@osr/domain/model";
import { soundValue } from "./requests.js";

/* Legal input that costs as much as it can. A writer gives a text of so many characters. */

let written = 0;
const han = (number) => String.fromCodePoint(0x4e00 + (number % 20_000));

function newChineseWord() {
  written += 1;
  return `${han(written * 7919)}${han(Math.floor(written / 20_000))} `;
}

const repeating = (character) => (length) =>
  newChineseWord().slice(0, 2) + character.repeat(Math.max(length - 2, 0));

export const WRITERS = [
  (length) => Array.from({ length: length / 3 }, newChineseWord).join(""),
  repeating(`a${"\u0301\u0316".repeat(7)}`),
  // It becomes eighteen letters when it is folded.
  repeating("ﷺ"),
  repeating("👩🏽‍❤️‍💋‍👨🏿"),
  (length) => Array.from({ length: length / 7 }, () => `p-${written++ % 9999}`).join(" "),
];

const BODY_BYTES = 1024 * 1024;

/** `make(size)` at that size, or at the largest below it that fits in a body. */
export function fitting(make, size) {
  const body = make(size);
  const share = BODY_BYTES / bytesOf(body);
  return share >= 1 ? body : fitting(make, Math.floor(size * 0.95 * Math.sqrt(share)));
}

export const bytesOf = (body) => Buffer.byteLength(JSON.stringify(body));

/** A body from a route's JSON schema, with every text of `size` characters or of its limit. */
export function filledValue(schema, name, { known, write, size }) {
  const inner = (part, partName) => filledValue(part, partName, { known, write, size });
  const typed = (part) => part.anyOf?.find(({ type }) => type !== "null") ?? part;
  const isText = (part) => typed(part).maxLength && !typed(part).format;
  const { type, properties, items, maxItems, maxLength } = typed(schema);
  if (properties) {
    const fields = Object.entries(properties).filter(
      ([key, part]) =>
        schema.required?.includes(key) ||
        isText(part) ||
        (typed(part).items && isText(typed(part).items)),
    );
    return Object.fromEntries(fields.map(([key, part]) => [key, inner(part, key)]));
  }
  if (type === "array" && known(name) === undefined) {
    const length = Math.ceil(Math.min(size / 40, maxItems ?? 1000));
    return Array.from({ length }, () => inner(items, name.replace(/s$/, "")));
  }
  if (isText(schema) && known(name) === undefined) return write(Math.min(size, maxLength));
  return soundValue(schema, name, { known, random: () => 0 });
}

export function formOf(write, size, kind = "choice") {
  const length = Math.min(Math.ceil(size / 8), LIMITS.questions);
  const texts = (count, most) =>
    Array.from({ length: count }, () => write(Math.min(size / 8, most)));
  const question = () => ({
    kind,
    label: write(Math.min(size, 200)),
    ...(kind === "choice" && { options: texts(Math.min(2 + length, 50), 120) }),
  });
  return { title: write(40), category: "general", questions: Array.from({ length }, question) };
}

/** A report that answers each question of a form of texts. */
export const reportOf = (form, write, size) => ({
  clientId: randomUUID(),
  templateId: form.id,
  templateVersion: form.version,
  answers: form.questions
    .slice(0, Math.ceil(size / 20))
    .map(({ id }) => ({ questionId: id, value: write(Math.min(size, LIMITS.answer)) })),
});

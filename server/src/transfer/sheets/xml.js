import { MEGABYTE } from "@osr/domain/transfer";
import { decodeXML } from "entities";
import { Parser } from "saxen";
import { damaged } from "./refusals.js";

// A cell lies in a row of a sheet, and Excel lets it hold 32,767 characters.
const DEEPEST = 3;
const LONGEST_TEXT = MEGABYTE;

const localName = (name) => name.slice(name.indexOf(":") + 1);

function attributesFrom(getAttributes) {
  const attributes = {};
  const given = getAttributes() || {};
  for (const key in given) attributes[localName(key)] ??= decodeXML(given[key]);
  return attributes;
}

/**
 * Yields the `wanted` elements of an XML stream in batches as they close, each `{ name, attributes,
 * text }`. The text is what lies in elements named in `values`, outside those named in `ignored`.
 * `spelled` maps the name of an element that stands for characters to a function that gives them.
 */
export async function* elementsOf(stream, wanted, { values = [], ignored = [], spelled } = {}) {
  const parser = new Parser();
  const open = [];
  const closed = [];
  const depth = { value: 0, ignored: 0 };
  let sinceTag = 0;
  function step(name, by) {
    if (values.includes(name)) depth.value += by;
    if (ignored.includes(name)) depth.ignored += by;
  }
  function addText(text) {
    if (depth.value === 0 || depth.ignored > 0 || open.length === 0) return;
    if ((open.at(-1).text += text).length > LONGEST_TEXT) throw damaged();
  }
  parser.on("openTag", (tag, getAttributes) => {
    const name = localName(tag);
    sinceTag = 0;
    step(name, 1);
    if (spelled?.has(name)) addText(spelled.get(name)(attributesFrom(getAttributes)));
    if (depth.ignored > 0 || !wanted.includes(name)) return;
    const element = { name, attributes: attributesFrom(getAttributes), text: "" };
    if (open.push(element) > DEEPEST) throw damaged();
  });
  parser.on("text", (text) => depth.value > 0 && addText(decodeXML(text)));
  parser.on("cdata", addText);
  parser.on("closeTag", (tag) => {
    const name = localName(tag);
    if (depth.ignored === 0 && name === open.at(-1)?.name) closed.push(open.pop());
    step(name, -1);
  });
  for await (const chunk of stream.setEncoding("utf8")) {
    parser.write(chunk);
    if ((sinceTag += chunk.length) > LONGEST_TEXT) throw damaged();
    yield closed.splice(0);
  }
  if (parser.end()) throw damaged();
}

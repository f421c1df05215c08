import { promisify } from "node:util";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { Parser } from "saxen";
import yauzl from "yauzl";
import { Refusal } from "../../refusal.js";
import { overLimit, unreadable } from "./refusals.js";

const MOST_PARTS = 2000;
// A cell lies in a row, and Excel lets it hold 32,767 characters.
const DEEPEST = 2;
const LONGEST_TEXT = MEGABYTE;

export const damaged = () => unreadable("not_a_workbook");

// Trouble with our own disk is not the file's fault.
const blameFile = (error) => (error instanceof Refusal || error.syscall ? error : damaged());

async function listParts(zip) {
  if (zip.entryCount > MOST_PARTS) throw damaged();
  const parts = new Map();
  await new Promise((resolve, reject) => {
    zip.on("entry", (entry) => parts.set(entry.fileName, entry));
    zip.on("end", resolve).on("error", reject);
  });
  // yauzl stops a part that unpacks to more than it declares, so this sum can be trusted.
  const size = [...parts.values()].reduce((sum, part) => sum + part.uncompressedSize, 0);
  const { unpackedMegabytes } = IMPORT_LIMITS;
  if (size > unpackedMegabytes * MEGABYTE) throw overLimit("unpacks_too_large", unpackedMegabytes);
  return parts;
}

/**
 * Yields the `wanted` elements of an XML stream in batches, each `{ name, attributes, text }`. The
 * text is that of the `t` and `v` elements inside, which is where a workbook keeps values.
 */
async function* elementsOf(stream, wanted) {
  const localName = (name) => name.slice(name.indexOf(":") + 1);
  const parser = new Parser();
  const open = [];
  const closed = [];
  let inValue = false;
  let inPhonetics = false;
  let sinceTag = 0;
  parser.on("openTag", (tag, getAttributes, decode) => {
    const name = localName(tag);
    sinceTag = 0;
    inPhonetics ||= name === "rPh";
    inValue = !inPhonetics && (name === "t" || name === "v");
    if (!wanted.includes(name)) return;
    const attributes = {};
    const given = getAttributes() || {};
    for (const key in given) attributes[localName(key)] = decode(given[key]);
    if (open.push({ name, attributes, text: "" }) > DEEPEST) throw damaged();
  });
  const addText = (text) => inValue && open.length > 0 && (open.at(-1).text += text);
  parser.on("text", (text, decode) => addText(decode(text)));
  parser.on("cdata", addText);
  parser.on("closeTag", (tag) => {
    const name = localName(tag);
    inValue = false;
    if (name === "rPh") inPhonetics = false;
    if (name === open.at(-1)?.name) closed.push(open.pop());
  });
  for await (const chunk of stream.setEncoding("utf8")) {
    parser.write(chunk);
    sinceTag += chunk.length;
    const held = open.reduce((sum, { text }) => sum + text.length, sinceTag);
    if (held > LONGEST_TEXT) throw damaged();
    yield closed.splice(0);
  }
  if (parser.end()) throw damaged();
}

/** Gives `work` a function that reads a part of a zip file as XML, in batches of elements. */
export async function withArchive(path, work) {
  const fail = (error) => Promise.reject(blameFile(error));
  const zip = await promisify(yauzl.open)(path, { autoClose: false }).catch(fail);
  try {
    const parts = await listParts(zip).catch(fail);
    const openPart = promisify(zip.openReadStream).bind(zip);
    return await work(async function* read(part, wanted) {
      try {
        if (parts.has(part)) yield* elementsOf(await openPart(parts.get(part)), wanted);
      } catch (error) {
        throw blameFile(error);
      }
    });
  } finally {
    zip.close();
  }
}

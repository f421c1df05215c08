import { DAY } from "../../time.js";
import { plain } from "../sheets/heading.js";
import { findImportForm } from "./form.js";
import { isSameMoment } from "./record.js";
import { inEveryLanguage } from "./vocabulary.js";

/* The stored reports that a file's rows may stand for. */

const PAGE = 500;
const NUMBER = /^\d{1,9}$/;

/** Pages of the reports of earlier imports, from about the time `first` to about `last`. */
export async function* importedBetween(db, orgId, { first, last }) {
  const form = await findImportForm(db, orgId);
  let after = form && ["", 0];
  while (after) {
    const reports = await db
      .selectFrom("reports")
      .select(["id", "seq", "importId", "importKey as key", "submittedAt", "answers"])
      .where("orgId", "=", orgId)
      .where("importId", "is not", null)
      .where((eb) => eb(eb.refTuple("importId", "seq"), ">", eb.tuple(...after)))
      .orderBy("importId")
      .orderBy("seq")
      .limit(PAGE)
      .execute();
    // The answers still hold the area as imported after someone has corrected the report's.
    const [text, , , area] = form.questions;
    const answerTo = ({ id }, { answers }) => answers.find((one) => one.questionId === id)?.value;
    yield reports
      .filter(({ submittedAt }) => submittedAt > first - 2 * DAY && submittedAt < last + 2 * DAY)
      .map((report) =>
        Object.assign(report, { text: answerTo(text, report), areaId: answerTo(area, report) }),
      );
    after = reports.length === PAGE && [reports.at(-1).importId, reports.at(-1).seq];
  }
}

/** The position of the reports' numbers if the table is this app's own exported register, or -1. */
export function exportedNumberColumn({ names }) {
  const find = (column) => {
    const headings = inEveryLanguage(`transfer:column.${column}`);
    return names.findIndex((name) => headings.includes(plain(name)));
  };
  return find("submitted") >= 0 && find("imported") >= 0 ? find("number") : -1;
}

/** Gives a function that says whether a row of that register is one of this organisation's reports. */
export async function recogniser(db, org, writtenNumbers) {
  const numbers = writtenNumbers.filter((written) => NUMBER.test(written)).map(Number);
  const reports =
    numbers.length === 0
      ? []
      : await db
          .selectFrom("reports")
          .select(["number", "submittedAt"])
          .where("orgId", "=", org.id)
          .where("number", "in", numbers)
          .execute();
  const times = new Map(reports.map(({ number, submittedAt }) => [String(number), submittedAt]));
  return (written, sent) =>
    times.has(written) && isSameMoment(times.get(written), sent, org.timezone);
}

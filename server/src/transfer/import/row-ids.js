import { createHash } from "node:crypto";
import { v5 } from "uuid";
import { readDate } from "../sheets/dates.js";

/** A cell without what a spreadsheet changes on saving: how dates and line breaks are spelled. */
function essenceOf(cell, order) {
  const date = /\d/.test(cell) && readDate(cell);
  if (!date?.[order]) return cell.replace(/\s+/g, " ");
  return `${date[order]} ${date.time?.slice(0, 5) ?? "00:00"}`;
}

/**
 * A row's id follows from all its cells and from how many identical rows came before it. So twins
 * stay separate, and a file imported again, mended or grown, adds only what is new.
 */
export function rowIds(scratch, orgId, order) {
  scratch.exec("create table seen (digest text primary key, copies integer) without rowid");
  const count = scratch
    .prepare(
      `insert into seen values (?, 1)
        on conflict do update set copies = copies + 1 returning copies`,
    )
    .pluck();
  return (cells) => {
    const filled = cells.slice(0, cells.findLastIndex(Boolean) + 1);
    const essence = JSON.stringify(filled.map((cell) => essenceOf(cell, order)));
    const digest = createHash("sha256").update(essence).digest("base64");
    return v5(Buffer.from(`${orgId} ${digest} ${count.get(digest)}`), v5.URL);
  };
}

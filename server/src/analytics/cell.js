import { bisectLeft } from "d3-array";
import { enlarged } from "../facts/counts.js";

const FIRST_ROOM = 16;

/**
 * The reports of one `place`, an area and category, in the search for repeats. A year has too many
 * to make an object of each, so the first `count` items of `numbers`, `sentAt` and `fixedAt` are
 * those of each report, by rising number, and a report is its index in them. `fixedAt` is NaN for a
 * report with no fix yet. `recent` lists the reports that may be a repeat.
 */
export class Cell {
  count = 0;
  numbers = new Int32Array(FIRST_ROOM);
  sentAt = new Float64Array(FIRST_ROOM);
  fixedAt = new Float64Array(FIRST_ROOM);
  recent = [];

  constructor(place) {
    this.place = place;
  }

  add(number, sentAt, fixedAt, isRecent) {
    const report = this.count++;
    if (report === this.numbers.length) this.#makeRoom();
    this.numbers[report] = number;
    this.sentAt[report] = sentAt;
    this.fixedAt[report] = fixedAt;
    if (isRecent) this.recent.push(report);
  }

  #makeRoom() {
    this.numbers = enlarged(this.numbers, this.count);
    this.sentAt = enlarged(this.sentAt, this.count);
    this.fixedAt = enlarged(this.fixedAt, this.count);
  }

  /** The fixed reports, but for those whose number is in the set `unfixed`. */
  fixedExcept(unfixed) {
    const fixed = new Int32Array(this.count);
    let found = 0;
    for (let report = 0; report < this.count; report++) {
      if (Number.isNaN(this.fixedAt[report]) || unfixed.has(this.numbers[report])) continue;
      fixed[found++] = report;
    }
    return fixed.subarray(0, found);
  }

  wasFixedBy(number, time) {
    const report = bisectLeft(this.numbers, number, 0, this.count);
    return this.numbers[report] === number && this.fixedAt[report] <= time;
  }
}

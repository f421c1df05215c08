import { valuesOf } from "@osr/domain/answers";
import { contentOf } from "../../reports/content.js";
import { dayOf, MINUTE } from "../../time.js";
import { ANSWERED } from "./form.js";

/*
 * A record is all that an import sets on a report:
 *
 *   { submittedAt, resolvedAt, open, category, text, ownCategory, severity, areaId,
 *     details: [[label, text]], action: { title, description, ownerId, dueDate } or null }
 *
 * An update compares two records, and Undo puts the earlier one back.
 */

const NOTHING = {
  submittedAt: null,
  resolvedAt: null,
  open: false,
  category: "general",
  text: null,
  ownCategory: null,
  severity: null,
  areaId: null,
  details: [],
  action: null,
};

export function recordOf(form, report, action) {
  const values = valuesOf(report.answers);
  const answers = form.questions.map(({ id, label }) => [label, values[id] ?? null]);
  const { title, description, ownerId, dueDate } = action ?? {};
  return {
    submittedAt: report.submittedAt,
    resolvedAt: report.resolvedAt,
    open: report.status !== "closed",
    category: report.category,
    ...Object.fromEntries(ANSWERED.map((name, at) => [name, answers[at][1]])),
    details: answers.slice(ANSWERED.length).filter(([, text]) => text !== null),
    action: action ? { title, description, ownerId, dueDate } : null,
  };
}

/** Saving as CSV can drop a date's seconds or its whole time, and that is no correction. */
export const isSameMoment = (stored, { at, timed }, zone) =>
  timed ? Math.abs(at - stored) < MINUTE : dayOf(at, zone) === dayOf(stored, zone);

const momentAfter = (stored, given, zone) =>
  !given || (stored !== null && isSameMoment(stored, given, zone)) ? stored : given.at;

/** The record that a row leaves: what it says replaces what is stored, and an empty cell erases nothing. */
export function applyRow(row, { zone, fallback }, stored = NOTHING) {
  const submittedAt = momentAfter(stored.submittedAt, row.sent, zone);
  const resolvedAt = momentAfter(stored.resolvedAt, row.closed, zone);
  const open = resolvedAt === null && (row.open ?? stored.open);
  const action = open && row.action;
  const ofAction = (name) => action[name] ?? stored.action?.[name] ?? fallback[name];
  return {
    submittedAt,
    resolvedAt: resolvedAt && Math.max(resolvedAt, submittedAt),
    open,
    category: row.category ?? stored.category,
    text: row.text ?? stored.text,
    ownCategory: row.category ? row.ownCategory : stored.ownCategory,
    severity: row.severity ?? stored.severity,
    areaId: row.areaId ?? stored.areaId,
    details: [...new Map([...stored.details, ...row.details])],
    action: action
      ? { ...action, ownerId: ofAction("ownerId"), dueDate: ofAction("dueDate") }
      : stored.action,
  };
}

export const statusOf = ({ open, action }) =>
  !open ? "closed" : action ? "action_planned" : "submitted";

/** A record as a report's columns. The form has a question for each of its details. */
export function columnsOf(form, record) {
  const details = new Map(record.details);
  const answers = form.questions
    .map(({ id, label }, at) => ({
      questionId: id,
      value: (at < ANSWERED.length ? record[ANSWERED[at]] : details.get(label)) ?? null,
    }))
    .filter(({ value }) => value !== null);
  return Object.assign(contentOf(form, answers), {
    category: record.category,
    submittedAt: record.submittedAt,
    resolvedAt: record.resolvedAt,
    status: statusOf(record),
    nextDueDate: (record.open && record.action?.dueDate) || null,
  });
}

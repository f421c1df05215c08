import { statusLook } from "../../../constants/appearance";
import { formatDay } from "../../../helpers/dates";
import { filingText, riskTitle } from "../../reports";
import { wordingOf } from "./outcome";

function moveName({ from, to, data }) {
  if (data?.reason) return data.reason;
  if (from === "resolved" && to === "in_review") return "disputed";
  if (to === "closed" && typeof data?.fixWorked === "boolean") {
    return data.fixWorked ? "closed_worked" : "closed_failed";
  }
  return to;
}

const actionLine = (t, { title, owner, dueDate }) =>
  [title, owner?.displayName, dueDate && t("timeline.due", { day: formatDay(dueDate) })]
    .filter(Boolean)
    .join(" · ");

const riskLine = (t, risk) => `${riskTitle(t, risk)}: ${t(`domain:riskLevel.${risk.level}`)}`;

const refilingLines = (t, { changed, before, after }) =>
  changed
    .map((name) =>
      ["dangerNow", "hurt"].includes(name)
        ? t(`flag.${name}`)
        : t("timeline.change", {
            what: t(`filter.${name}`),
            from: filingText(t, name, before),
            to: filingText(t, name, after),
          }),
    )
    .join("\n");

/** What each kind of entry adds under its title. Any other is about a corrective action. */
const DETAILS = {
  confirmed: () => null,
  original_ended: () => null,
  linked_repeat: () => null,
  no_fix: () => null,
  pass_on_asked: () => null,
  pass_on_agreed: () => null,
  pass_on_declined: () => null,
  taken: () => null,
  handed_on: (t, { owner }) => owner.displayName,
  released: () => null,
  check_failed: (t, { title }) => title,
  event_recorded: () => null,
  insurer_notice: () => null,
  investigation_saved: () => null,
  investigated: () => null,
  risk: riskLine,
  remaining_risk: riskLine,
  cause: (t, { cause }) => t(`domain:cause.${cause}`),
  corrected: refilingLines,
  urgency_raised: refilingLines,
  action_rescheduled: (t, { title, from, to }) =>
    t("timeline.change", { what: title, from: formatDay(from), to: formatDay(to) }),
};

function entryName({ kind, data }) {
  if (kind === "original_ended") return `original_${data.status}`;
  return kind === "action_done" && data.onTheSpot ? "fixed_on_the_spot" : kind;
}

/** A report's moves and other entries in order, as `{ id, title, detail, note, by, at, tone }`. Only moves have a tone. */
export function timelineItems(t, { events, entries }) {
  const moves = events.map((event) => ({
    ...event,
    title: t(`timeline.${moveName(event)}`, wordingOf(event.data ?? {})),
    tone: event.data?.reason === "duplicate" ? "teal" : statusLook[event.to].tone,
  }));
  const others = entries.map((entry) => ({
    ...entry,
    title: t(`timeline.${entryName(entry)}`),
    detail: (DETAILS[entry.kind] ?? actionLine)(t, entry.data),
  }));
  return [...moves, ...others].sort((a, b) => a.order - b.order);
}

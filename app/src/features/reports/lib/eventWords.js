import { daysBetween, formatDay } from "../../../helpers/dates";
import { i18n } from "../../../locales/i18n";

const say = (key, values) => i18n.t(`events:${key}`, values);

function kindOfEvent({ type, serious, fatal }) {
  if (type !== "accident") return type;
  if (fatal) return "fatal";
  return serious ? "serious" : type;
}

export const eventTitle = (event) =>
  `${say(`kind.${kindOfEvent(event)}`)} · ${formatDay(event.occurredOn)}`;

export function eventDaysText({ type, lostDays, chargedDays }) {
  if (type !== "accident") return null;
  const charged = chargedDays > 0 && say("chargedDays", { count: chargedDays });
  return [say("lostDays", { count: lostDays }), charged].filter(Boolean).join(" · ");
}

/** Where a clock from `clockOf` stands. */
export function clockText(clock, today) {
  if (!clock) return say("state.none");
  const { state, dueOn, doneOn } = clock;
  return say(`state.${dueOn === today && !doneOn ? "today" : state}`, {
    due: dueOn && formatDay(dueOn),
    done: doneOn && formatDay(doneOn),
    ...(!doneOn && { count: Math.abs(daysBetween(today, dueOn)) }),
  });
}

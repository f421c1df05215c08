import { clockOf, CLOCKS } from "@osr/domain/incidents";
import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { topicText } from "../../actions";
import { areaText, clockText, eventDaysText, eventTitle } from "../../reports";
import { listing, marked, note, section, subheading, withDetail } from "./paper";
import { say } from "./words";

/* The sections of the pack that list records. */

const reference = (number, row) => `#${number} · ${areaText(say, row)}`;

export function accidents({ accidents: items, today }) {
  const clockColumn = (name) => [
    say(`events:clock.${name}`),
    ({ event }) => {
      const clock = clockOf(event, name, today);
      return marked(clockText(clock, today), clock?.state === "overdue" && "red");
    },
    24,
  ];
  return section(
    "accidents",
    note(say("about.accidents")),
    listing({ items }, [
      [say("column.event"), ({ event }) => withDetail(eventTitle(event), eventDaysText(event)), 30],
      [
        say("column.report"),
        (row) => (row.number ? reference(row.number, row) : say("withheld")),
        22,
      ],
      ...Object.keys(CLOCKS).map(clockColumn),
    ]),
  );
}

export const serious = (pack) =>
  section(
    "serious",
    note(say("about.serious")),
    listing(pack.serious, [
      [say("column.report"), (row) => withDetail(row.summary, reference(row.number, row)), 54],
      [
        say("column.severity"),
        ({ severity }) => `${severity} ${say(`domain:severity.${severity}`)}`,
        14,
      ],
      [say("column.sent"), ({ sentOn }) => formatDay(sentOn), 14],
      [say("column.status"), ({ status }) => say(`domain:status.${status}`), 18],
    ]),
  );

const actionColumns = () => [
  [say("column.action"), (row) => withDetail(row.title, reference(row.reportNumber, row)), 51],
  [say("column.purpose"), ({ purpose }) => purpose && say(`domain:purpose.${purpose}`), 13],
  [say("column.owner"), ({ ownerName }) => ownerName ?? say("domain:formerMember"), 22],
];

export function actions({ openActions, today }) {
  const due = ({ dueDate }) =>
    withDetail(formatDay(dueDate), dueDate < today && marked(say("actions:overdue"), "red"));
  const [open, overdue] = [openActions.total, openActions.overdue].map((n) => formatNumber(n));
  return section(
    "actions",
    note(say("about.actions", { open, overdue })),
    listing(openActions, [...actionColumns(), [say("column.due"), due, 14]]),
  );
}

export const training = ({ courses, topics }) =>
  section(
    "training",
    subheading("courses"),
    listing(courses, [
      [say("column.course"), ({ title }) => title, 56],
      [say("column.date"), ({ date }) => formatDay(date), 22],
      [
        say("column.attended"),
        (row) => (row.status === "done" ? row.attendeeCount : say("planned")),
        22,
      ],
    ]),
    subheading("topics"),
    listing({ items: topics }, [
      [say("column.topic"), ({ key, label }) => topicText(say, { topic: key, label }), 78],
      [say("column.requests"), ({ count }) => formatNumber(count), 22],
    ]),
  );

export const fixed = ({ fixes, doneActions }) =>
  section(
    "fixed",
    fixes.total > 0 && [
      subheading("board"),
      listing(fixes, [
        [say("column.fix"), ({ title, text }) => withDetail(title, text), 78],
        [say("column.area"), (row) => areaText(say, row), 22],
      ]),
    ],
    subheading("done"),
    listing(doneActions, [
      ...actionColumns(),
      [say("column.done"), ({ doneOn }) => formatDay(doneOn), 14],
    ]),
  );

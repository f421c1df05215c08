import { TOPICS } from "@osr/domain/model";
import dayjs from "dayjs";
import { formatDay, todayIn } from "../../../helpers/dates";

const NEAR = { 0: "actions:due.today", 1: "actions:due.tomorrow" };

/** "Due tomorrow" or "3 days late", by the organisation's calendar. */
export function dueText(t, dueDate, timezone) {
  const days = dayjs(dueDate).diff(todayIn(timezone), "day");
  if (days < 0) return t("actions:due.late", { count: -days, day: formatDay(dueDate) });
  return t(NEAR[days] ?? "actions:due.on", { day: formatDay(dueDate) });
}

export const placeText = (t, { reportNumber, areaName }) =>
  `#${reportNumber} · ${areaName ?? t("domain:noArea")}`;

export const topicText = (t, { topic, label }) =>
  TOPICS.includes(topic) ? t(`domain:topic.${topic}`) : (label ?? t("actions:training.noTopic"));

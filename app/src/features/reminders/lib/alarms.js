import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";
import { takingTurns } from "../../../helpers/takingTurns";

export const CHANNEL = "reminders";

/*
 * A reminder can reach a phone twice, by its own alarm and from the server. The phone remembers
 * which ones it handed to the system: one of those that is no longer waiting there has rung.
 */
const HANDED_KEY = "osr:push:handed";
const MOST_REMEMBERED = 300;

// Empty at each start, so every alarm is set again: a forced stop on Android drops them silently.
const setSinceStart = new Map();

const inTurn = takingTurns();

const withAlarms = (work) =>
  inTurn(async () => {
    const scheduled = await getAllScheduledNotificationsAsync();
    const waiting = new Set(scheduled.map(({ identifier }) => identifier));
    const handed = new Set(JSON.parse(await AsyncStorage.getItem(HANDED_KEY)));
    const hasRung = (id) => handed.has(id) && !waiting.has(id);
    await work({ waiting, handed, hasRung });
    await AsyncStorage.setItem(HANDED_KEY, JSON.stringify([...handed].slice(-MOST_REMEMBERED)));
  });

const handOver = ({ id, title, body, data }, trigger) =>
  scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: CHANNEL },
  });

/** Sets an alarm for each of these notices that is still ahead, and withdraws all others. */
export const plan = (notices) =>
  withAlarms(async ({ waiting, handed, hasRung }) => {
    const wanted = new Set(notices.map(({ id }) => id));
    for (const id of [...waiting].filter((one) => !wanted.has(one))) {
      await cancelScheduledNotificationAsync(id);
      handed.delete(id);
    }
    for (const { request } of await getPresentedNotificationsAsync()) {
      if (!wanted.has(request.identifier)) await dismissNotificationAsync(request.identifier);
    }
    for (const notice of notices.filter(({ id, at }) => at > Date.now() && !hasRung(id))) {
      const contents = JSON.stringify(notice);
      if (waiting.has(notice.id) && setSinceStart.get(notice.id) === contents) continue;
      await handOver(notice, { type: SchedulableTriggerInputTypes.DATE, date: notice.at });
      setSinceStart.set(notice.id, contents);
      handed.add(notice.id);
    }
  });

/** Rings now, in place of its alarm, unless that has already gone off. */
export const ring = (notice) =>
  withAlarms(async ({ handed, hasRung }) => {
    if (hasRung(notice.id)) return;
    await cancelScheduledNotificationAsync(notice.id);
    await handOver(notice);
    handed.add(notice.id);
  });

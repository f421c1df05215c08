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

/** Android lets a person choose a sound for each channel. */
export const CHANNELS = { reminders: "reminders", news: "news" };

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
    trigger: { ...trigger, channelId: data.news ? CHANNELS.news : CHANNELS.reminders },
  });

async function dismissWhere(test) {
  for (const { request } of await getPresentedNotificationsAsync()) {
    const { identifier: id, content } = request;
    if (test({ id, news: content.data?.news })) await dismissNotificationAsync(id);
  }
}

export const showNews = (notice) => inTurn(() => handOver(notice));

/** Takes the news whose id passes `test` out of the tray. */
export const withdrawNews = (test) =>
  inTurn(() => dismissWhere(({ id, news }) => news && test(id)));

/** Sets an alarm for each of these notices that is still ahead, and withdraws all other reminders. */
export const plan = (notices) =>
  withAlarms(async ({ waiting, handed, hasRung }) => {
    const wanted = new Set(notices.map(({ id }) => id));
    for (const id of [...waiting].filter((one) => !wanted.has(one))) {
      await cancelScheduledNotificationAsync(id);
      handed.delete(id);
    }
    await dismissWhere(({ id, news }) => !news && !wanted.has(id));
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

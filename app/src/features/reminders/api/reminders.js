import { pageOf } from "@osr/domain/fields";
import { reminder } from "@osr/domain/reminders";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "../../../api/client";
import { keysStartingWith, storagePrefix } from "../../../helpers/storage";
import { currentSession } from "../../../redux/store";

const reminderPage = pageOf(reminder);

const OFF = "off";

const answerKey = (session, id) => `${storagePrefix(session)}nothing-to-report:${id}`;

/** Like a report, it is stored first. It goes out before reminders are next fetched. */
export const keepNothingToReport = (id, { off }) =>
  AsyncStorage.setItem(answerKey(currentSession(), id), off ? OFF : id);

async function sendAnswers() {
  for (const key of await keysStartingWith(answerKey(currentSession(), ""))) {
    const answer = (await AsyncStorage.getItem(key)) === OFF ? OFF : "nothing-to-report";
    await api.post(`/reminders/${key.split(":").at(-1)}/${answer}`, {}, null).catch((error) => {
      // Refused means that the reminder has lapsed meanwhile.
      if (error.kind !== "refused") throw error;
    });
    await AsyncStorage.removeItem(key);
  }
}

export async function fetchReminders() {
  await sendAnswers();
  // In this order, one that falls due between the two requests is in both lists, not in neither.
  const coming = await api.get("/reminders/coming", reminderPage);
  const shown = await api.get("/reminders", reminderPage);
  return { coming: coming.items, shown: shown.items };
}

export const fetchCalendar = () => api.bytes("/reminders/calendar.ics");

export const registerDevice = (token, params) =>
  api.put(`/me/devices/${token}`, {}, null, { params });

export const forgetDevice = (token) => api.delete(`/me/devices/${token}`, null);

import { pageOf } from "@osr/domain/fields";
import { reminder, schedule } from "@osr/domain/reminders";
import { api } from "./client";
import { fetchEveryPage } from "./paging";

const reminderPage = pageOf(reminder);

export async function fetchReminders() {
  // In this order, one that falls due between the two requests is in both lists, not in neither.
  const coming = await api.get("/reminders/coming", reminderPage);
  const shown = await api.get("/reminders", reminderPage);
  return { coming: coming.items, shown: shown.items };
}

export const sendNothingToReport = (id) => api.post(`/reminders/${id}/nothing-to-report`, {}, null);

export const fetchSchedules = () => fetchEveryPage("/schedules", pageOf(schedule));

export const saveSchedule = ({ id, ...fields }) =>
  id ? api.patch(`/schedules/${id}`, fields, schedule) : api.post("/schedules", fields, schedule);

export const registerDevice = (token) => api.put(`/me/devices/${token}`, {}, null);

export const forgetDevice = (token) => api.delete(`/me/devices/${token}`, null);

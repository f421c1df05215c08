import { pageOf } from "@osr/domain/fields";
import { schedule } from "@osr/domain/reminders";
import { api } from "../../../api/client";
import { fetchEveryPage } from "../../../api/paging";

export const fetchSchedules = () => fetchEveryPage("/schedules", pageOf(schedule));

export const saveSchedule = ({ id, ...fields }) =>
  id ? api.patch(`/schedules/${id}`, fields, schedule) : api.post("/schedules", fields, schedule);

export const deleteSchedule = (id) => api.delete(`/schedules/${id}`, null);

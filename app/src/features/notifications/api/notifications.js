import { pageOf } from "@osr/domain/fields";
import { notification, responseTimes, unreadCount } from "@osr/domain/notifications";
import { api } from "../../../api/client";

export const fetchNotifications = (params) =>
  api.get("/notifications", pageOf(notification), { params });

export const fetchUnread = () => api.get("/notifications/unread", unreadCount);

export const markRead = (which) => api.post("/notifications/read", which, unreadCount);

export const fetchResponseTimes = () => api.get("/response-times", responseTimes);

export const saveResponseTimes = (body) => api.put("/response-times", body, responseTimes);

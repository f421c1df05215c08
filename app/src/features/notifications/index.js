export { fetchNotifications } from "./api/notifications";
export { BellButton } from "./components/BellButton";
export { LiveConnection } from "./components/LiveConnection";
export { NotificationCard } from "./components/NotificationCard";
export {
  useMarkRead,
  useMarkSeen,
  useNotifications,
  useUnreadCount,
} from "./hooks/useNotifications";
export { useResponseTimes, useSaveResponseTimes } from "./hooks/useResponseTimes";
export { destinationOf } from "./lib/destination";

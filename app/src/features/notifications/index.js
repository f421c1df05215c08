export { BellButton } from "./components/BellButton";
export { LiveConnection } from "./components/LiveConnection";
export { NotificationCard } from "./components/NotificationCard";
export { useMarkSeen } from "./hooks/useMarkSeen";
export { useMarkRead, useNotifications, useUnreadCount } from "./hooks/useNotifications";
export { useResponseTimes, useSaveResponseTimes } from "./hooks/useResponseTimes";

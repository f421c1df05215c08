export { PushDelivery } from "./components/PushDelivery";
export { ReminderList } from "./components/ReminderList";
export { usePushToggle } from "./hooks/usePushToggle";
export { useNothingToReport, useReminders } from "./hooks/useReminders";

export { PushDelivery } from "./components/PushDelivery";
export { ReminderList } from "./components/ReminderList";
export { useCalendarRow, useDigestRow } from "./hooks/useAwayRows";
export { usePushToggle } from "./hooks/usePushToggle";
export { useNothingToReport, useReminders } from "./hooks/useReminders";
export { hearWhileClosed, silence } from "./lib/closedApp";

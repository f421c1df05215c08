export { DailyFields } from "./components/DailyFields";
export { DeleteScheduleButton } from "./components/DeleteScheduleButton";
export { ScheduleCard } from "./components/ScheduleCard";
export { useSaveSchedule, useSchedules } from "./hooks/useSchedules";
export { EVERY_DAY, hourName, weekdayOptions } from "./lib/scheduleWords";

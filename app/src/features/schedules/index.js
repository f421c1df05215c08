export { DeleteScheduleButton } from "./components/DeleteScheduleButton";
export { ScheduleCard } from "./components/ScheduleCard";
export { useSaveSchedule, useSchedules } from "./hooks/useSchedules";
export { hourName, weekdayName } from "./lib/scheduleWords";

import { PushDelivery } from "../../features/reminders";

export default {
  screens: [
    {
      name: "Schedules",
      path: "reminders",
      needs: "manageSchedules",
      load: () => import("../../screens/reminders/SchedulesScreen"),
      parent: () => "settings",
    },
    {
      name: "ScheduleEditor",
      path: "reminders/edit",
      needs: "manageSchedules",
      load: () => import("../../screens/reminders/ScheduleEditorScreen"),
      parent: () => "reminders",
    },
  ],
  background: [PushDelivery],
};

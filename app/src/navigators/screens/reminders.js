import { PushDelivery } from "../../features/reminders";

export default {
  screens: [
    {
      name: "Schedules",
      path: "reminders",
      needs: "manageSchedules",
      parent: () => "settings",
    },
    {
      name: "ScheduleEditor",
      path: "reminders/edit",
      needs: "manageSchedules",
      parent: () => "reminders",
    },
  ],
  background: [PushDelivery],
};

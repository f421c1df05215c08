import { can } from "@osr/domain/access";
import { OfflineSupplies } from "../../features/reporting";
import FillFormScreen from "../../screens/reporting/FillFormScreen";
import HomeScreen from "../../screens/reporting/HomeScreen";
import MyReportsScreen from "../../screens/reporting/MyReportsScreen";
import QueuedReportScreen from "../../screens/reporting/QueuedReportScreen";

export default {
  screens: [
    {
      name: "Home",
      path: "home",
      component: HomeScreen,
      tab: { label: "reporting:home.title", icon: "home", order: 1 },
    },
    {
      name: "MyReports",
      path: "my-reports",
      component: MyReportsScreen,
      tab: {
        label: "reporting:mine.title",
        icon: "document-text",
        order: 2,
        when: (user) => !can(user, "triage"),
      },
    },
    { name: "FillForm", path: "report", component: FillFormScreen },
    { name: "QueuedReport", path: "queued/:clientId", component: QueuedReportScreen },
  ],
  background: [OfflineSupplies],
};

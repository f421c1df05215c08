import { can } from "@osr/domain/access";
import { useNewReportCount } from "../../features/triage";
import InboxScreen from "../../screens/triage/InboxScreen";
import ReportDetailScreen from "../../screens/triage/ReportDetailScreen";

export default {
  screens: [
    {
      name: "Inbox",
      path: "inbox",
      component: InboxScreen,
      needs: "triage",
      tab: {
        label: "triage:inbox.title",
        icon: "file-tray",
        order: 2,
        useBadge: useNewReportCount,
      },
    },
    { name: "Covers", path: "covers", needs: "triage", parent: () => "settings" },
    {
      name: "ReportDetail",
      path: "reports/:id",
      component: ReportDetailScreen,
      parent: (params, user) => (can(user, "triage") ? "inbox" : "my-reports"),
    },
  ],
};

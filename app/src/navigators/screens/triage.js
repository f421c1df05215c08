import { can } from "@osr/domain/access";
import { useReportCounts } from "../../features/reports";

const useNewReportCount = () => useReportCounts({ inbox: true }).data?.submitted ?? 0;

export default {
  screens: [
    {
      name: "Inbox",
      path: "inbox",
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
      parent: (params, user) => (can(user, "triage") ? "inbox" : "my-reports"),
    },
  ],
};

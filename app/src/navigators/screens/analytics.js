export default {
  screens: [
    {
      name: "Analytics",
      path: "analytics",
      load: () => import("../../screens/analytics/AnalyticsScreen"),
      needs: "viewAnalytics",
      tab: { label: "analytics:title", icon: "stats-chart", order: 3 },
    },
    {
      name: "Drilldown",
      path: "analytics/records",
      load: () => import("../../screens/analytics/DrilldownScreen"),
      needs: "viewAnalytics",
    },
  ],
  background: [],
};

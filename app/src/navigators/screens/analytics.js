export default {
  screens: [
    {
      name: "Analytics",
      path: "analytics",
      load: async () => ({ default: (await import("../drawnScreens")).Analytics }),
      needs: "viewAnalytics",
      tab: { label: "analytics:title", icon: "stats-chart", order: 3 },
    },
    {
      name: "Drilldown",
      path: "analytics/records",
      load: () => import("../../screens/analytics/DrilldownScreen"),
      needs: "viewAnalytics",
      parent: () => "analytics",
    },
  ],
  background: [],
};

export default {
  screens: [
    {
      name: "Analytics",
      path: "analytics",
      needs: "viewAnalytics",
      tab: { label: "analytics:title", icon: "stats-chart", order: 3 },
    },
    {
      name: "Drilldown",
      path: "analytics/records",
      needs: "viewAnalytics",
      parent: () => "analytics",
    },
  ],
};

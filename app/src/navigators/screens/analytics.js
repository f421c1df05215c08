export default {
  screens: [
    {
      name: "Analytics",
      path: "analytics",
      needs: "viewAnalytics",
      tab: { label: "analytics", icon: "stats-chart", order: 3 },
    },
    {
      name: "Committee",
      path: "committee",
      needs: "sitOnCommittee",
      tab: { label: "committee:title", icon: "people", order: 2.8 },
    },
    {
      name: "Hazards",
      path: "analytics/hazards",
      needs: "viewAnalytics",
      parent: () => "analytics",
    },
    {
      name: "Drilldown",
      path: "analytics/records",
      needs: "viewAnalytics",
      parent: () => "analytics",
    },
  ],
};

const ofReport = (name, part) => ({
  name,
  path: `reports/:reportId/${part}`,
  needs: "triage",
  parent: ({ reportId }) => `reports/${reportId}`,
});

const ofIndicators = (name, part, needs) => ({
  name,
  path: `indicators/${part}`,
  needs,
  parent: () => "indicators",
});

export default {
  screens: [
    ofReport("EventRecord", "event"),
    ofReport("InsurerNotice", "insurers"),
    ofReport("Investigation", "investigation"),
    {
      name: "Indicators",
      path: "indicators",
      needs: "viewAnalytics",
      parent: () => "analytics",
      side: { label: "events:indicators", icon: "speedometer", order: 3.2 },
    },
    ofIndicators("Accidents", "accidents", "viewAnalytics"),
    ofIndicators("Headcounts", "headcounts", "setTargets"),
    ofIndicators("Targets", "targets", "setTargets"),
    ofIndicators("IncidentDeadlines", "deadlines", "setTargets"),
  ],
};

export default {
  screens: [
    {
      name: "Actions",
      path: "actions",
      side: { label: "duty:side.actions", icon: "construct", order: 2.5, params: { view: "all" } },
    },
    {
      name: "ActionDetail",
      path: "actions/:id",
      parent: () => "actions",
    },
    {
      name: "ActionEditor",
      path: "action-editor",
      needs: "triage",
      parent: ({ reportId, actionId }) =>
        actionId ? `actions/${actionId}` : reportId && `reports/${reportId}`,
    },
    {
      name: "SpotFix",
      path: "reports/:reportId/spot-fix",
      needs: "triage",
      parent: ({ reportId }) => `reports/${reportId}`,
    },
    {
      name: "Training",
      path: "training",
      needs: "triage",
      parent: () => "settings",
    },
    {
      name: "CourseEditor",
      path: "course-editor",
      needs: "triage",
      parent: () => "training",
    },
    {
      name: "Course",
      path: "training/:id",
    },
  ],
};

import ActionDetailScreen from "../../screens/actions/ActionDetailScreen";
import ActionEditorScreen from "../../screens/actions/ActionEditorScreen";
import ActionsScreen from "../../screens/actions/ActionsScreen";
import SpotFixScreen from "../../screens/actions/SpotFixScreen";

export default {
  screens: [
    {
      name: "Actions",
      path: "actions",
      component: ActionsScreen,
      side: { label: "duty:side.actions", icon: "construct", order: 2.5, params: { view: "all" } },
    },
    {
      name: "ActionDetail",
      path: "actions/:id",
      component: ActionDetailScreen,
      parent: () => "actions",
    },
    {
      name: "ActionEditor",
      path: "action-editor",
      component: ActionEditorScreen,
      needs: "triage",
      parent: ({ reportId, actionId }) =>
        actionId ? `actions/${actionId}` : reportId && `reports/${reportId}`,
    },
    {
      name: "SpotFix",
      path: "reports/:reportId/spot-fix",
      component: SpotFixScreen,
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

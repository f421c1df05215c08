import ActionDetailScreen from "../../screens/actions/ActionDetailScreen";
import ActionEditorScreen from "../../screens/actions/ActionEditorScreen";
import ActionsScreen from "../../screens/actions/ActionsScreen";
import SpotFixScreen from "../../screens/actions/SpotFixScreen";

export default {
  screens: [
    { name: "Actions", path: "actions", component: ActionsScreen },
    { name: "ActionDetail", path: "actions/:id", component: ActionDetailScreen },
    { name: "ActionEditor", path: "action-editor", component: ActionEditorScreen, needs: "triage" },
    {
      name: "SpotFix",
      path: "reports/:reportId/spot-fix",
      component: SpotFixScreen,
      needs: "triage",
    },
    {
      name: "Training",
      path: "training",
      load: () => import("../../screens/actions/TrainingScreen"),
      needs: "triage",
    },
    {
      name: "CourseEditor",
      path: "course-editor",
      load: () => import("../../screens/actions/CourseEditorScreen"),
      needs: "triage",
    },
    {
      name: "Course",
      path: "training/:id",
      load: () => import("../../screens/actions/CourseScreen"),
    },
  ],
};

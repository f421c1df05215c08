import NotificationsScreen from "../../screens/notifications/NotificationsScreen";

export default {
  screens: [
    { name: "Notifications", path: "notifications", component: NotificationsScreen },
    {
      name: "ResponseTimes",
      path: "response-times",
      needs: "setResponseTimes",
      parent: () => "settings",
    },
  ],
};

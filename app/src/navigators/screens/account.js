import { LanguageSync } from "../../features/account";
import SettingsScreen from "../../screens/account/SettingsScreen";

export default {
  screens: [
    {
      name: "Settings",
      path: "settings",
      component: SettingsScreen,
      tab: { label: "account:settings.title", icon: "settings", order: 9 },
    },
  ],
  background: [LanguageSync],
};

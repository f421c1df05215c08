import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "../../../locales/i18n";
import { CHANNELS, plan, ring, showNews, withdrawNews } from "./alarms";
import { deviceToken } from "./device";

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const addChannel = (id, name) =>
  setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });

const dataOf = (notification) => notification.request.content.data;

/**
 * The PushGateway of a phone. A notice is `{ id, title, body, at, data }`, and handlers get its
 * `data`. Both `on` functions return a function that stops listening.
 */
export const pushGateway = {
  /** The device token, or null without permission. `ask: false` never shows the system's prompt. */
  async register({ ask = true } = {}) {
    // Android 13 shows no prompt until a channel exists.
    if (Platform.OS === "android") {
      await addChannel(CHANNELS.reminders, i18n.t("reminders:title"));
      await addChannel(CHANNELS.news, i18n.t("reminders:news.channel"));
    }
    const { granted } = await (ask ? requestPermissionsAsync() : getPermissionsAsync());
    return granted ? deviceToken() : null;
  },

  available: true,
  canAsk: async () => (await getPermissionsAsync()).canAskAgain,
  openSettings: () => Linking.openSettings(),
  plan,
  ring,
  showNews,
  withdrawNews,

  onReceive(handler) {
    const listener = addNotificationReceivedListener((received) => handler(dataOf(received)));
    return () => listener.remove();
  },

  onOpen(handler) {
    function open(response) {
      clearLastNotificationResponse();
      handler(dataOf(response.notification));
    }
    const tapThatStartedTheApp = getLastNotificationResponse();
    if (tapThatStartedTheApp) open(tapThatStartedTheApp);
    const listener = addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },
};

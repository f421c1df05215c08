import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import { sessionEnded } from "../../src/redux/session";
import { store } from "../../src/redux/store";
import { device as mockDevice } from "./device";
import {
  backgroundTask as mockBackgroundTask,
  taskManager as mockTaskManager,
} from "./fakes/backgroundTask";
import { notifications as mockNotifications } from "./fakes/notifications";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-font", () => ({
  loadAsync: async () => {},
  isLoaded: () => true,
  FontDisplay: {},
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-notifications", () => mockNotifications);
jest.mock("expo-background-task", () => mockBackgroundTask);
jest.mock("expo-task-manager", () => mockTaskManager);
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockDevice.connected }),
  addNetworkStateListener: (listener) => {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: mockDevice.language, regionCode: "CO" }],
  getCalendars: () => [{ timeZone: "America/Bogota" }],
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `osr://${path}`,
  getLinkingURL: () => mockDevice.link,
  useLinkingURL: () => mockDevice.link,
  clearInitialURL: () => (mockDevice.link = null),
}));

// The cache's day-long timers must not keep Jest running.
const unreferenced = (start) => (callback, delay) => {
  const timer = start()(callback, delay);
  timer.unref?.();
  return timer;
};
timeoutManager.setTimeoutProvider({
  setTimeout: unreferenced(() => setTimeout),
  setInterval: unreferenced(() => setInterval),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they do, never inside act().
const reportError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes("not wrapped in act")) reportError(...parts);
};

beforeEach(async () => {
  // Otherwise the last test's cache could still be saved, late, into this one's storage.
  store.dispatch(sessionEnded());
  mockDevice.reset();
  await AsyncStorage.clear();
});

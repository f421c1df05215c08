import { focusManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { setNotificationHandler } from "expo-notifications";
import { AppState, Linking } from "react-native";
import { watchConnection } from "../../src/api/connection";
import { pushGateway } from "../../src/features/reminders/lib/gateway";
import { press, renderApp, signInAs } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: async () => null,
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

beforeEach(() => Linking.openSettings.mockClear());

test("coming back to the app counts as focus, which reloads what is stale", () => {
  const stop = watchConnection();
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange("background");
  expect(focusManager.isFocused()).toBe(false);
  onChange("active");
  expect(focusManager.isFocused()).toBe(true);
  stop();
});

test("a reminder shows while the app is open, and blocked ones lead to the settings", async () => {
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  pushGateway.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a form dials the emergency number, and leads to the settings for a refused camera", async () => {
  const server = await startServer();
  const { admin, employee, form } = await server.createPlant();
  await admin.patch("/org", { emergencyPhone: "+57 (601) 555 0123" });
  await signInAs(server, employee);
  renderApp({ link: `osr://report?templateId=${form.id}` });

  Linking.openURL.mockRejectedValueOnce(new Error("A tablet cannot call"));
  await press("Yes", "radio");
  await press(/^Call/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+576015550123");
  await screen.findByText(/Dial \+57 \(601\) 555 0123/);

  await press(/Camera/);
  await press(/settings/i);
  expect(Linking.openSettings).toHaveBeenCalled();
});

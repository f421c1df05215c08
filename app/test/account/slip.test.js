import { fireEvent, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Share } from "react-native";
import { slipLink } from "../../src/helpers/server";
import { press, renderApp, signInAs, type } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-camera", () => {
  const { View } = require("react-native");
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

const PASSWORD = "tres tristes tigres";
const aimAt = async (data) =>
  fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { data });

test("scanning a slip brings the server and the code, also once the code is spent", async () => {
  const server = await startServer();
  const { admin } = await server.createPlant();
  const { activationCode } = await admin.post("/users", { workerId: "77", displayName: "Nora" });
  // As if the reply to a first try had been lost.
  await server.guest.post("/auth/verify", {
    workerId: "77",
    activationCode,
    newPassword: PASSWORD,
  });
  renderApp({ link: "osr://settings" });
  await press("Use my worker ID");
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press("Scan my slip");
  await screen.findByText(/The camera cannot be used/);

  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await press("Scan my slip");
  await aimAt("https://menu.example/lunch");
  await screen.findByText("This is not an activation slip.");
  await aimAt(slipLink(server.url, activationCode));
  await screen.findByDisplayValue(server.url);
  await type("Worker ID", "77");
  await type("New password", PASSWORD);
  await press("Activate and sign in");
  await screen.findByText("Add an email");
});

test("an admin passes one person's code on through the share sheet", async () => {
  const server = await startServer();
  const { admin } = await server.createPlant();
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await signInAs(server, admin);
  renderApp({ link: "osr://admin/invite" });
  await press("No email", "tab");
  await type("Worker ID", "1020304");
  await type("Name", "Nora");
  await press("Enrol and show code");
  await press("Share");
  const [{ message }] = share.mock.lastCall;
  const { slips } = await admin.post("/users/slips", {});
  expect(message).toContain(slipLink(server.url, slips[0].activationCode));
  expect(message).not.toContain("1020304");
});

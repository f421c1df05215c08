import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import * as tabBar from "../../src/navigators/TabBar";
import { background } from "../../src/navigators/table";
import SignInScreen from "../../src/screens/account/SignInScreen";
import { press, renderApp, signInAs } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("../../src/screens/account/SignInScreen");

function Crash() {
  throw new TypeError("Cannot read Ana's report:\n at the press@night:10:30");
}

// React prints each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function signIn() {
  const server = await startServer();
  await signInAs(server, (await server.createPlant()).employee);
}

test("a crash at sign-in is caught", async () => {
  SignInScreen.mockImplementation(Crash);
  renderApp();
  await screen.findByText("The app ran into a problem");
});

test("crashes of the tab bar and background work are caught, and logged without their words", async () => {
  await signIn();
  const broken = jest.spyOn(tabBar, "TabBar").mockImplementation(Crash);
  background.push(Crash);
  renderApp();
  await screen.findByText("The app ran into a problem");
  broken.mockRestore();
  await press("Try again");
  await press("Settings", "tab");
  await press(/More options/);
  await press(/Copy the error log/);
  await screen.findByText(/^Copied/);
  background.pop();

  const [copied] = setStringAsync.mock.lastCall;
  expect(copied).toMatch(/ app: TypeError\n.*Crash/);
  expect(copied).toContain("background work: TypeError");
  expect(copied).not.toMatch(/Ana's|night/);
});

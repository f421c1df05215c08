import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { Modal } from "react-native";
import { press, renderApp, type } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

/** A dialog's button has the same name as the one that opened it. */
async function pressInDialog(name) {
  const dialog = await waitFor(() => screen.UNSAFE_getByType(Modal));
  fireEvent.press(within(dialog).getByRole("button", { name }));
}

async function signIn({ email }) {
  await type("Email", email);
  await press("Send code");
  await type("Code", "000000");
  await press("Sign in");
}

test("on a phone, a worker signs in and reports, and a supervisor triages it to closed", async () => {
  const server = await startServer();
  const { employee, supervisor } = await server.createPlant();
  renderApp();
  await type("Server address", server.url);
  await signIn(employee);
  await press("Report an unsafe condition");
  await type("What did you see?", "Oil by dock 2");
  await press(/^4 Serious/, "radio");
  await press("Submit");
  await screen.findByText("Waiting for the supervisor of Warehouse");
  await press("Back");
  await press("Settings", "tab");
  await press("Sign out");
  await pressInDialog("Sign out");

  await signIn(supervisor);
  await press(/^Inbox/, "tab");
  await press(/Oil by dock 2/);
  await press("Start review");
  await screen.findByText("Next: plan a corrective action.");
  await press("Assess risk");
  for (const factor of ["The protection is weak", "Several times a shift", "Death"]) {
    await press(factor, "radio");
  }
  await press("Save");
  await screen.findByText("Risk I · 1800");
  await type("Add a comment", "On my way");
  await press("Send comment");
  await screen.findByText("On my way");

  await press("Add action");
  await type("What must be done?", "Replace the seal");
  await press("Assign action");
  await screen.findByText(/^1 action to finish/);
  await press(/Replace the seal/);
  await press("Mark done");
  await press("Close report");
  await press(/^No, the problem remains/, "radio");
  await pressInDialog("Close report");
  await screen.findByText("Continues in #2 · Submitted");

  await press("Print case file");
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.calls[0][0].html).toContain("Closed: the fix did not work");
  const { items } = await employee.get("/reports?mine=true");
  expect(items.map(({ status }) => status)).toEqual(["submitted", "closed"]);
}, 240_000);

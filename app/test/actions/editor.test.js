/** @jest-environment ./test/actions/zonedEnvironment.js */
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { Platform } from "react-native";
import { interceptRequests, press, renderApp, signInAs, type } from "../support/app";
import { startServer } from "../support/server";

async function pickDate(date) {
  await press(/^Due date/);
  if (Platform.OS === "android") {
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  await press("Done");
}

async function openReport() {
  const server = await startServer({ at: "2027-03-10T15:00:00Z" });
  const plant = await server.createPlant();
  const report = await plant.report(plant.employee);
  await signInAs(server, plant.supervisor);
  renderApp({ link: `osr://reports/${report.id}` });
  return { plant, report };
}

test.each([
  ["America/Bogota", "-05:00"],
  ["Europe/Madrid", "+01:00"],
])("in %s a date picked at 00:15 or 23:45 keeps its day", async (zone, offset) => {
  globalThis.setTimeZone(zone);
  const { plant } = await openReport();
  for (const time of ["00:15", "23:45"]) {
    await press("Add action");
    await type("What must be done?", `Picked at ${time}`);
    const picked = new Date(`2027-03-20T${time}:00${offset}`);
    expect(picked.toTimeString()).toMatch(new RegExp(`^${time}`));
    await pickDate(picked);
    await screen.findByRole("button", { name: "Due date: 20 Mar 2027" });
    await press("Assign action");
    await screen.findByText(`Picked at ${time}`);
  }
  const { items } = await plant.manager.get("/actions");
  expect(items.map((action) => action.dueDate)).toEqual(["2027-03-20", "2027-03-20"]);
});

test("after a lost reply the typed title stays, and trying again makes one action", async () => {
  const { plant } = await openReport();
  interceptRequests(async (config, pass) => {
    const reply = await pass();
    if (config.method !== "post" || !config.url.endsWith("/actions")) return reply;
    interceptRequests(null);
    throw new AxiosError("timeout", AxiosError.ECONNABORTED);
  });
  await press("Add action");
  await type("What must be done?", "Replace the seal");
  await press("Assign action");
  await screen.findByText(/took too long/);
  await press("Assign action");
  await screen.findByText(/0 of 1 done/);

  await press(/Replace the seal/);
  await press("Mark done");
  await screen.findByText(/1 of 1 done/);
  expect((await plant.manager.get("/actions")).items).toHaveLength(1);
});

test("a phone hears of a colleague's step over the live connection", async () => {
  const { plant, report } = await openReport();
  await screen.findByText(/None yet/);
  for (const [index, title] of ["Mop the floor", "Fit a tray"].entries()) {
    const action = { title, ownerId: plant.colleague.user.id, dueDate: "2027-03-20" };
    await plant.manager.post(`/reports/${report.id}/actions`, action);
    await screen.findByText(new RegExp(`0 of ${index + 1} done`));
  }
});

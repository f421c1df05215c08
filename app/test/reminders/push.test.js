import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { onLiveEvent } from "../../src/api/live";
import { cacheKey } from "../../src/helpers/storage";
import { pushGateway } from "../../src/features/reminders/lib/gateway";
import { currentSession } from "../../src/redux/store";
import { press, renderApp, setOffline, signInAs, type } from "../support/app";
import { tray } from "../support/fakes/notifications";
import { startServer } from "../support/server";

const MONDAY = "2027-03-01T14:00:00.000Z";
const FRIDAY_AT_NINE = "2027-03-05T14:00:00.000Z";
const A_WEEK_LATER = "2027-03-12T14:00:00.000Z";
const TITLE = "Weekly condition check";
const REMINDER = `${TITLE} due Friday`;

// Only the date is the test's to move; timers and requests run as they do.
const doNotFake = `hrtime nextTick performance queueMicrotask requestAnimationFrame setImmediate
  cancelAnimationFrame clearImmediate setInterval clearInterval setTimeout clearTimeout`.split(
  /\s+/,
);
jest.useFakeTimers({ doNotFake, advanceTimers: true });

const setPhoneClock = (time) => jest.setSystemTime(new Date(time));
beforeEach(() => setPhoneClock(MONDAY));
// The cache's last throttled save must be over before the date jumps back to the real one.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 1000)));

const nextLiveEvent = (name) =>
  new Promise((resolve) => {
    const stop = onLiveEvent(name, () => resolve(stop()));
  });

/** The employee's phone on the Monday before a Friday 09:00 reminder for Warehouse. */
async function openPhone() {
  const server = await startServer({ at: MONDAY });
  const plant = await server.createPlant();
  const { id: templateId } = await plant.addForm(TITLE, "general");
  const timing = { rule: "weekly", weekday: 5, hourLocal: 9 };
  await plant.manager.post("/schedules", { templateId, areaIds: [plant.warehouse.id], ...timing });
  await signInAs(server, plant.employee);
  const connected = nextLiveEvent("connected");
  const app = renderApp();
  await connected;
  if (tray.answer === "granted") await expectFirstAlarm(FRIDAY_AT_NINE);

  async function serverReaches(time) {
    await server.clock.set(time);
    await server.runJobs();
  }
  /** Also waits until the phone has dealt with the push. */
  async function serverPushes() {
    const ring = jest.spyOn(pushGateway, "ring");
    await serverReaches(FRIDAY_AT_NINE);
    await waitFor(() => expect(ring).toHaveBeenCalled());
    await ring.mock.results[0].value;
    ring.mockRestore();
  }
  return { server, plant, app, serverReaches, serverPushes };
}

async function phoneReaches(time) {
  setPhoneClock(time);
  await act(async () => tray.tick());
}

const expectFirstAlarm = (time) => waitFor(() => expect(tray.alarms().sort()[0]).toBe(time));
const rung = () => tray.rung.map(({ content }) => content.title);

async function submitForm() {
  await type(/^What did you see/, "All clear but a loose cable");
  await press(/^2 Minor/, "radio");
  await press("Submit");
}

test("acceptance 9: the phone rings once on Friday at 09:00, and the report clears Home", async () => {
  const { plant, serverPushes } = await openPhone();
  await phoneReaches("2027-03-05T13:59:00Z");
  expect(rung()).toEqual([]);
  await phoneReaches(FRIDAY_AT_NINE);
  expect(rung()).toEqual([TITLE]);
  await serverPushes();
  expect(rung()).toEqual([TITLE]);

  fireEvent.press(await screen.findByText(REMINDER));
  await submitForm();
  await waitFor(async () => expect((await plant.employee.get("/reminders")).items).toEqual([]));
  await waitFor(() => expect(tray.showing()).toEqual([]));
  const onHome = () => screen.queryAllByText(REMINDER, { includeHiddenElements: true }).length;
  await waitFor(() => expect(onHome()).toBe(0));
  await waitFor(() => expect([tray.prompts, tray.alarms().length]).toEqual([1, 60]));
});

test("acceptance 10: with permission denied there is no push, but a banner and the reminder", async () => {
  tray.answer = "denied";
  const { serverReaches } = await openPhone();
  await screen.findByText("Reminders only appear in the app");
  await phoneReaches(FRIDAY_AT_NINE);
  await serverReaches(FRIDAY_AT_NINE);
  await screen.findByText(REMINDER);
  expect([tray.alarms(), rung(), await pushGateway.register()]).toEqual([[], [], null]);
});

test("a phone whose clock is slow rings on the server's word, and not again", async () => {
  const { serverPushes } = await openPhone();
  await serverPushes();
  expect(rung()).toEqual([TITLE]);
  await screen.findByText(REMINDER);
  await phoneReaches(FRIDAY_AT_NINE);
  expect(rung()).toEqual([TITLE]);
});

test("it rings offline with the app closed, and the tap starts the app on the form", async () => {
  const { app } = await openPhone();
  const cached = () => AsyncStorage.getItem(cacheKey(currentSession()));
  await waitFor(async () => expect(await cached()).toMatch(/^(?=.*opensAt)(?=.*What did you see)/));
  await setOffline(true);
  app.unmount();
  await phoneReaches(FRIDAY_AT_NINE);
  tray.tap(tray.rung[0]);

  renderApp();
  await screen.findByLabelText(/^What did you see/);
  await screen.findByText(REMINDER, { includeHiddenElements: true });
});

test("a report queued offline ahead of time cancels that alarm", async () => {
  await openPhone();
  await setOffline(true);
  await phoneReaches("2027-03-04T14:00:00Z");
  fireEvent.press(await screen.findByText(TITLE));
  await submitForm();
  await expectFirstAlarm(A_WEEK_LATER);
});

test("Nothing to report works offline, outlasts a restart and reaches the server", async () => {
  const { plant, app, serverReaches } = await openPhone();
  const cached = () => AsyncStorage.getItem(cacheKey(currentSession()));
  await phoneReaches("2027-03-04T14:00:00Z");
  await serverReaches("2027-03-04T14:00:00Z");
  await setOffline(true);
  await setOffline(false);
  await screen.findByText(REMINDER);
  await waitFor(async () => expect(await cached()).toContain(FRIDAY_AT_NINE));

  await setOffline(true);
  await press(/^Nothing to report/);
  await expectFirstAlarm(A_WEEK_LATER);
  await waitFor(async () => expect(await cached()).not.toContain(FRIDAY_AT_NINE));
  app.unmount();
  renderApp();
  await screen.findByText(TITLE);
  expect(screen.queryByText(REMINDER)).toBeNull();

  const owed = async () => (await plant.employee.get("/reminders")).items.length;
  expect(await owed()).toBe(1);
  await setOffline(false);
  await waitFor(async () => expect(await owed()).toBe(0));
});

test("switching off or signing out cancels every alarm", async () => {
  const { server, plant, app } = await openPhone();
  await press("Settings", "tab");
  await press(/Notifications/, "switch");
  await waitFor(() => expect(tray.alarms()).toEqual([]));
  await press(/Notifications/, "switch");
  await expectFirstAlarm(FRIDAY_AT_NINE);
  await phoneReaches(FRIDAY_AT_NINE);

  await press(/Sign out/);
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: /Sign out/ }).at(-1));
  await waitFor(() => expect([tray.alarms(), tray.showing()]).toEqual([[], []]));

  app.unmount();
  await signInAs(server, plant.otherEmployee);
  tray.tap(tray.rung[0]);
  const connected = nextLiveEvent("connected");
  renderApp();
  await connected;
  await screen.findByText(TITLE);
  expect([screen.queryByLabelText(/^What did you see/), tray.alarms()]).toEqual([null, []]);
});

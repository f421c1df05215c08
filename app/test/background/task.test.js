import { act, screen, waitFor } from "@testing-library/react-native";
import "../../index";
import { onLiveEvent } from "../../src/api/live";
import { serverChosen, sessionEnded } from "../../src/redux/session";
import { currentSession, store } from "../../src/redux/store";
import { press, renderApp, setOffline, signInAs, type } from "../support/app";
import { device } from "../support/device";
import { scheduler } from "../support/fakes/backgroundTask";
import { tray } from "../support/fakes/notifications";
import { startServer } from "../support/server";

const [SUCCESS, FAILED] = [1, 2];
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const URGENT = "Urgent report: look at it now";

const rung = () => tray.rung.map(({ content }) => content.title);

async function openPhone(who, link) {
  const server = await startServer();
  const plant = await server.createPlant();
  tray.permission = "granted";
  await signInAs(server, plant[who]);
  const connected = new Promise((resolve) => {
    const stop = onLiveEvent("connected", () => resolve(stop()));
  });
  const app = renderApp({ link: link?.(plant) });
  await connected;
  await waitFor(() => expect(scheduler.registered()).toEqual([{ minimumInterval: 15 }]));
  return { server, plant, app };
}

/** The system ends the process, so only what the app has stored is left. */
async function close(app) {
  await act(async () => app.unmount());
  store.dispatch(sessionEnded());
  store.dispatch(serverChosen(null));
}

test("a report queued offline is sent once by the task, which also renews a refused token", async () => {
  const formLink = ({ form }) => `osr://report?templateId=${form.id}`;
  const { plant, app } = await openPhone("employee", formLink);
  await type(/^What did you see/, "Loose cable");
  await setOffline(true);
  await press(/^2 Minor/, "radio");
  await press("Submit");
  await screen.findByText("Will send when online");
  await close(app);
  const tokens = JSON.parse(device.keychain.get("osr.tokens"));
  device.keychain.set("osr.tokens", JSON.stringify({ ...tokens, accessToken: "lapsed" }));

  expect(await scheduler.wake()).toEqual([FAILED]);
  await setOffline(false);
  expect(await scheduler.wake()).toEqual([SUCCESS]);
  expect(await scheduler.wake()).toEqual([SUCCESS]);
  const { items } = await plant.employee.get("/reports?mine=true");
  expect(items.map(({ summary }) => summary)).toEqual(["Loose cable"]);

  renderApp({ link: "osr://my-reports" });
  await screen.findByText("Loose cable");
  expect(screen.queryByText("Will send when online")).toBeNull();
});

test("the task rings once for news, with none of its text, and a tap opens the report", async () => {
  const { plant, app } = await openPhone("supervisor");
  await close(app);
  await plant.report(plant.otherEmployee, { danger: true });
  await plant.report(plant.employee, { text: "Gas leak", danger: true });
  const minor = await plant.report(plant.employee, { text: "Gas bill" });
  await scheduler.wake();
  await scheduler.wake();
  expect(rung()).toEqual(["New report", URGENT]);
  expect(JSON.stringify(tray.rung)).not.toMatch(/Gas|Elena|Warehouse|#/);
  const { areas } = await plant.admin.get("/urgent-reach");
  expect(areas.map(({ reaches }) => reaches)).toEqual(["phones", "nobody"]);

  await plant.supervisor.post("/notifications/read", { reportId: minor.id });
  await scheduler.wake();
  expect(tray.showing()).toEqual([URGENT]);

  tray.tap(tray.rung[1]);
  renderApp();
  await screen.findAllByText("Gas leak");
  expect(rung()).toHaveLength(2);
});

test("the task renews reminders, and falls silent with the switch off or the session over", async () => {
  const { server, plant, app } = await openPhone("employee");
  await close(app);
  const weekly = { templateId: plant.form.id, rule: "weekly", weekday: 5, hourLocal: 9 };
  await plant.manager.post("/schedules", weekly);
  await server.clock.advance(WEEK_MS);
  await scheduler.wake();
  await scheduler.wake();
  const coming = (await plant.employee.get("/reminders/coming")).items.map(({ dueAt }) => dueAt);
  expect(tray.alarms().sort()).toEqual(coming);
  expect(rung()).toEqual([plant.form.title]);

  await plant.employee.patch("/me", { pushEnabled: false });
  await scheduler.wake();
  expect([tray.alarms(), tray.showing()]).toEqual([[], []]);

  await plant.employee.patch("/me", { pushEnabled: true });
  await scheduler.wake();
  expect(tray.alarms()).toHaveLength(coming.length);
  await plant.admin.patch(`/users/${plant.employee.user.id}`, { active: false });
  await scheduler.wake();
  expect([tray.alarms(), currentSession().signedIn]).toEqual([[], false]);
});

/* expo-notifications as a phone behaves, written from its documentation. Tests use `tray`. */

const received = new Set();
const tapped = new Set();
const scheduled = new Map();
const presented = new Map();
let lastResponse = null;

const listen = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

function present(request) {
  scheduled.delete(request.identifier);
  if (tray.permission !== "granted") return;
  presented.set(request.identifier, { request });
  tray.rung.push(request);
  received.forEach((listener) => listener({ request }));
}

export const tray = {
  reset() {
    /** `answer` is what the person says to the system's prompt. */
    Object.assign(tray, { permission: "undetermined", answer: "granted", prompts: 0, rung: [] });
    scheduled.clear();
    presented.clear();
    lastResponse = null;
  },
  alarms: () => [...scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString()),
  showing: () => [...presented.values()].map(({ request }) => request.content.title),
  /** Sets off the alarms that are due by the phone's clock. */
  tick: () =>
    [...scheduled.values()].filter(({ trigger }) => trigger.date <= Date.now()).forEach(present),
  tap(request) {
    presented.delete(request.identifier);
    lastResponse = { notification: { request } };
    tapped.forEach((listener) => listener(lastResponse));
  },
};
beforeEach(tray.reset);

const permissions = async () => ({
  status: tray.permission,
  granted: tray.permission === "granted",
  canAskAgain: tray.permission !== "denied",
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: permissions,
  requestPermissionsAsync() {
    if (tray.permission === "undetermined") {
      Object.assign(tray, { permission: tray.answer, prompts: tray.prompts + 1 });
    }
    return permissions();
  },
  async scheduleNotificationAsync(request) {
    if (request.trigger?.type === "date") scheduled.set(request.identifier, request);
    else present(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void scheduled.delete(id),
  getPresentedNotificationsAsync: async () => [...presented.values()],
  dismissNotificationAsync: async (id) => void presented.delete(id),
  addNotificationReceivedListener: listen(received),
  addNotificationResponseReceivedListener: listen(tapped),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
};

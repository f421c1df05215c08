import { deviceToken } from "./device";

const receivers = new Set();
const openers = new Set();
const shownReminders = new Map();
const shownNews = new Map();

const permission = () => window.Notification?.permission ?? "denied";
const tell = (handlers, data) => handlers.forEach((handler) => handler(data));
const listen = (handlers) => (handler) => {
  handlers.add(handler);
  return () => handlers.delete(handler);
};

// The tag makes several open tabs show one notification between them.
async function show({ id, title, body, data }) {
  const options = { body, data, tag: id, icon: "/app/icon-192.png" };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tell(openers, data);
    };
    return notification;
  } catch {
    // Browsers on phones leave notifications, and taps on them, to the service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    await worker?.showNotification(title, options);
    return (await worker?.getNotifications({ tag: id }))?.[0];
  }
}

function closeWhere(shown, test) {
  for (const id of [...shown.keys()].filter(test)) {
    shown.get(id)?.close();
    shown.delete(id);
  }
}

navigator.serviceWorker?.addEventListener("message", ({ data }) => {
  if (data?.tappedNotification) tell(openers, data.tappedNotification);
});

/** The PushGateway of a browser, which cannot set alarms: it rings only while the app is open. */
export const pushGateway = {
  async register({ ask = true } = {}) {
    if (ask && permission() === "default") await Notification.requestPermission();
    return permission() === "granted" ? deviceToken() : null;
  },

  // Not over plain HTTP, nor in Safari on an iPhone until the app is on its home screen.
  available: window.isSecureContext && "Notification" in window,
  canAsk: async () => permission() === "default",
  openSettings: null,

  plan: async (notices) =>
    closeWhere(shownReminders, (id) => !notices.some((notice) => notice.id === id)),

  async ring(notice) {
    shownReminders.set(notice.id, await show(notice));
    tell(receivers, notice.data);
  },

  showNews: async (notice) => void shownNews.set(notice.id, await show(notice)),
  withdrawNews: async (test) => closeWhere(shownNews, test),

  onReceive: listen(receivers),
  onOpen: listen(openers),
};

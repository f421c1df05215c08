import { deviceToken } from "./device";

const receivers = new Set();
const openers = new Set();
const showing = new Map();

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

  async plan(notices) {
    for (const [id, notification] of showing) {
      if (notices.some((notice) => notice.id === id)) continue;
      notification?.close();
      showing.delete(id);
    }
  },

  async ring(notice) {
    showing.set(notice.id, await show(notice));
    tell(receivers, notice.data);
  },

  onReceive: listen(receivers),
  onOpen: listen(openers),
};

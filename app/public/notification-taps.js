/* global clients */
// Part of the service worker, through which alone Chrome on Android shows a notification.
self.addEventListener("notificationclick", (event) => {
  const { notification } = event;
  notification.close();
  event.waitUntil(openApp(notification.data));
});

async function openApp(data) {
  const [open] = await clients.matchAll({ type: "window" });
  const path = data.news ? "notifications" : `report?templateId=${data.templateId}`;
  if (!open) return clients.openWindow(`/app/${path}`);
  await open.focus();
  open.postMessage({ tappedNotification: data });
}

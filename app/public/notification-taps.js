/* global clients */
// Part of the service worker, through which alone Chrome on Android shows a reminder.
self.addEventListener("notificationclick", (event) => {
  const { notification } = event;
  notification.close();
  event.waitUntil(openForm(notification.data));
});

async function openForm(data) {
  const [open] = await clients.matchAll({ type: "window" });
  if (!open) return clients.openWindow(`/app/report?templateId=${data.templateId}`);
  await open.focus();
  open.postMessage({ tappedNotification: data });
}

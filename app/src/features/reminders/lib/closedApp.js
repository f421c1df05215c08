import { currentSession } from "../../../redux/store";
import { fetchReminders, registerDevice } from "../api/reminders";
import { pushGateway } from "./gateway";
import { fetchNews, ringNews, takeUnheard } from "./news";
import { reminderNotice } from "./notices";

/** Leaves no alarm set and nothing in the tray. */
export const silence = () =>
  Promise.all([pushGateway.plan([]), pushGateway.withdrawNews(() => true)]);

async function renewReminders(userId) {
  const { shown, coming } = await fetchReminders();
  if (currentSession().userId !== userId) return;
  const open = new Map([...coming, ...shown].map((reminder) => [reminder.id, reminder]));
  await pushGateway.plan([...open.values()].map(reminderNotice));
  // One that fell due before the phone knew of it had no alarm.
  for (const due of shown.filter(({ isDue }) => isDue)) await pushGateway.ring(reminderNotice(due));
}

/** Rings for news and renews reminders. Those wait for `sending`, since a report may fulfil one. */
export async function hearWhileClosed(user, sending) {
  const token = user.pushEnabled && (await pushGateway.register({ ask: false }));
  if (!token) return silence();
  await ringNews(user.id, await takeUnheard(user.id, await fetchNews()));
  await registerDevice(token, { background: true });
  await sending;
  await renewReminders(user.id);
}

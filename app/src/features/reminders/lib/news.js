import { durableStorage } from "../../../helpers/durableStorage";
import { storagePrefix } from "../../../helpers/storage";
import { currentSession } from "../../../redux/store";
import { fetchNotifications } from "../../notifications";
import { pushGateway } from "./gateway";
import { newsNotice } from "./notices";

const LOOKED_AT = 50;
const MOST_REMEMBERED = 4 * LOOKED_AT;
const MOST_AT_ONCE = 5;

const isUrgent = ({ kind }) => kind === "urgent_report";

/** A person's latest unread notifications. Those that have been read meanwhile leave the tray. */
export async function fetchNews() {
  const { items } = await fetchNotifications({ limit: LOOKED_AT });
  await pushGateway.withdrawNews((id) => items.some((item) => item.id === id && item.read));
  return items.filter(({ read }) => !read);
}

/** Marks these as heard on this device, and gives those that no tab or task had heard before. */
export async function takeUnheard(userId, notifications) {
  let unheard;
  await durableStorage.update(`${storagePrefix({ userId })}heard`, (text) => {
    const heard = JSON.parse(text) ?? [];
    unheard = notifications.filter(({ id }) => !heard.includes(id));
    if (unheard.length === 0) return text;
    return JSON.stringify([...unheard.map(({ id }) => id), ...heard].slice(0, MOST_REMEMBERED));
  });
  return unheard;
}

/** Shows the newest few, urgent reports before all others. The rest are in the app's list. */
export async function ringNews(userId, notifications) {
  const chosen = [...notifications]
    .sort((a, b) => isUrgent(b) - isUrgent(a))
    .slice(0, MOST_AT_ONCE);
  for (const notification of chosen.reverse()) {
    if (currentSession().userId !== userId) return;
    await pushGateway.showNews(newsNotice(notification, userId));
  }
}

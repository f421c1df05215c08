import { durableStorage } from "../../../helpers/durableStorage";
import { keysStartingWith } from "../../../helpers/storage";
import { currentSession } from "../../../redux/store";
import { createPassSender } from "../../queue";
import { fetchSendingPass } from "../api/pass";
import { passStore } from "./passStore";

/** A keychain cannot be listed, so each pass has a note here: its user's id, and its server. */
const HOLDER = "osr:pass-holder:";

export async function takePass({ server, userId }) {
  const { token } = await fetchSendingPass();
  await passStore.save(userId, token);
  await durableStorage.setItem(HOLDER + userId, server);
}

const isSignedIn = (userId) => currentSession().userId === userId;

// By token. A sender remembers how long the server told it to wait.
const senders = new Map();

async function sendFor(userId) {
  const token = await passStore.load(userId);
  const server = await durableStorage.getItem(HOLDER + userId);
  if (token && !senders.has(token)) senders.set(token, createPassSender({ server, userId, token }));
  const waiting = token ? await senders.get(token)() : 0;
  if (waiting > 0 || isSignedIn(userId)) return waiting;
  senders.delete(token);
  await passStore.clear(userId);
  await durableStorage.multiRemove([HOLDER + userId]);
  return 0;
}

/** Sends what earlier users left, and gives how many reports still wait. A pass with none is dropped. */
export async function sendLeftReports() {
  const keys = await keysStartingWith(HOLDER, durableStorage);
  const userIds = keys.map((key) => key.slice(HOLDER.length)).filter((id) => !isSignedIn(id));
  const waiting = await Promise.all(userIds.map(sendFor));
  return waiting.reduce((sum, count) => sum + count, 0);
}

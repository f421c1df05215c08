import AsyncStorage from "@react-native-async-storage/async-storage";
import { durableStorage } from "./durableStorage";
import { SESSION_KEY, storagePrefix } from "./storage";
import { takingTurns } from "./takingTurns";

const OLD_SESSION_KEY = "osr:session";
const OLD_USER_KEY = /^osr:(https?:\/\/.+?):([0-9a-f-]{36}):(.+)$/;

const inTurn = takingTurns();

/**
 * Moves what versions up to 1.1.0 stored, which was all in AsyncStorage and under the server's
 * address. An item is removed only once its copy is stored. If one cannot be moved, this rejects
 * after moving the others, and can be called again.
 */
export const upgradeStorage = () =>
  inTurn(async () => {
    const old = (await AsyncStorage.getAllKeys()).filter(
      (key) => key === OLD_SESSION_KEY || OLD_USER_KEY.test(key),
    );
    const failures = [];
    // One at a time, since Android's storage may have no room for a second copy of everything.
    for (const key of old) await move(key).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  });

async function move(oldKey) {
  const text = await AsyncStorage.getItem(oldKey);
  if (text === null) return;
  const [, server, userId, name] = OLD_USER_KEY.exec(oldKey) ?? [];
  const prefix = storagePrefix({ userId });
  if (oldKey === OLD_SESSION_KEY) await durableStorage.setItem(SESSION_KEY, text);
  else if (name.startsWith("report:")) await copyReport(prefix + name, text, server);
  else await AsyncStorage.setItem(prefix + name, text);
  await AsyncStorage.removeItem(oldKey);
}

/**
 * If the browser is killed, an item that was removed from localStorage can come back. A mark is
 * stored so that it is not copied twice.
 */
async function copyReport(key, text, server) {
  const [markKey, mark] = [key.replace(":report:", ":moved:"), String(text.length)];
  if ((await durableStorage.getItem(markKey)) === mark) return;
  await durableStorage.setItem(key, withServer(text, server));
  await durableStorage.setItem(markKey, mark);
}

function withServer(text, server) {
  try {
    return JSON.stringify({ ...JSON.parse(text), server });
  } catch {
    // A damaged record is kept as it is.
    return text;
  }
}

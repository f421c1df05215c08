import { durableStorage } from "../../../helpers/durableStorage";
import { storagePrefix } from "../../../helpers/storage";

const keyOf = (userId) => `${storagePrefix({ userId })}pass`;

/** A browser has no keychain, and its cookies hold one session only. */
export const passStore = {
  load: (userId) => durableStorage.getItem(keyOf(userId)),
  save: (userId, token) => durableStorage.setItem(keyOf(userId), token),
  clear: (userId) => durableStorage.multiRemove([keyOf(userId)]),
};

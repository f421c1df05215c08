import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { durableStorage } from "../../../helpers/durableStorage";
import { newId } from "../../../helpers/newId";
import { currentSession } from "../../../redux/store";
import { photoFiles } from "./photoFiles";
import { shrinkPhoto } from "./shrinkPhoto";

/*
 * Short of memory, Android closes the app behind the camera and hands over the photo at the next
 * start, with no word of what it was for. So that is written down before the camera opens.
 */
const DESTINATION_KEY = "osr:photo-destination";

const failing = (problem) => () => Promise.reject(Object.assign(new Error(problem), { problem }));

async function launch(source, room) {
  if (source === "library") {
    // The system's own picker hands over only what is chosen, so it needs no permission.
    return launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: room });
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync().catch(failing("noCamera")) : failing("cameraDenied")();
}

/** Opens the camera or the gallery. `describeDestination()` resolves with what the photos are for. */
export async function pickImages(source, room, describeDestination) {
  if (Platform.OS !== "android") return launch(source, room);
  const note = { userId: currentSession().userId, destination: await describeDestination?.() };
  await durableStorage.setItem(DESTINATION_KEY, JSON.stringify(note)).catch(failing("noRoom"));
  return launch(source, room).finally(forgetDestination);
}

const forgetDestination = () => durableStorage.multiRemove([DESTINATION_KEY]).catch(() => {});

/** Stores a picked image on the device, and gives it as a photo. */
export async function keepImage(asset) {
  const clientId = newId();
  const shrunk = await shrinkPhoto(asset).catch(failing("unreadable"));
  await photoFiles.keep(clientId, shrunk).catch(failing("noRoom"));
  return { clientId };
}

/** The `{ destination, photos }` that Android kept for this user, or null. Any others are dropped. */
export async function recoverPhotos(userId) {
  const { assets } = (await getPendingResultAsync()) ?? {};
  if (!assets) return null;
  const note = JSON.parse(await durableStorage.getItem(DESTINATION_KEY));
  await forgetDestination();
  if (note?.userId !== userId || !note.destination) return null;
  const photos = [];
  for (const asset of assets) photos.push(await keepImage(asset));
  return { destination: note.destination, photos };
}

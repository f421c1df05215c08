import AsyncStorage from "@react-native-async-storage/async-storage";
import { getPendingResultAsync } from "expo-image-picker";
import { useEffect } from "react";
import { photoFiles } from "../../photos";
import { sweepPhotos } from "../lib/sweepPhotos";

/** For as long as one user is signed in. What fails here is done at the next start. */
export function usePhotoCleanup() {
  useEffect(() => {
    sweepPhotos({ storage: AsyncStorage, files: photoFiles }).catch(() => {});
    // A photo that Android kept while it closed the app must not turn up in the next user's form.
    return () => void Promise.allSettled([getPendingResultAsync()]);
  }, []);
}

import { useQuery } from "@tanstack/react-query";
import { photoDataUri } from "../api/photos";
import { photoFiles } from "../lib/photoFiles";

const KEEP_MS = 60_000;

/** The address of a photo on the server (`id`) or still on the device (`clientId`). */
export const usePhotoUri = ({ id, clientId }, size) =>
  useQuery({
    queryKey: id ? ["photos", id, size] : ["photos", clientId],
    queryFn: () => (id ? photoDataUri(id, size) : photoFiles.uriOf(clientId)),
    staleTime: Infinity,
    gcTime: KEEP_MS,
    meta: { persist: false },
  });

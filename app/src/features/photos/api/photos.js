import { photo } from "@osr/domain/photos";
import { api } from "../../../api/client";
import { jpegDataUri } from "../lib/jpegDataUri";

// Time for a few hundred kilobytes on a weak signal.
const UPLOAD = { timeout: 120_000, headers: { "Content-Type": "image/jpeg" } };

export function uploadPhoto({ reportId, actionId, checkId }, clientId, bytes, client = api) {
  const sent = checkId ? `/checks/${checkId}` : `/reports/${reportId}`;
  const place = actionId ? `/actions/${actionId}` : sent;
  return client.put(`${place}/photos/${clientId}`, bytes, photo, UPLOAD);
}

/** An image tag cannot send the access token, so a photo is fetched and shown from memory. */
export const photoDataUri = async (id, size = "full") =>
  jpegDataUri(await api.bytes(`/photos/${id}`, { params: { size } }));

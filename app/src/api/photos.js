import { photo } from "@osr/domain/photos";
import { jpegDataUri } from "../helpers/jpegDataUri";
import { api } from "./client";

// Time for a few hundred kilobytes on a weak signal.
const UPLOAD = { timeout: 120_000, headers: { "Content-Type": "image/jpeg" } };

const uploadTo = (resource) => (id, clientId, bytes) =>
  api.put(`/${resource}/${id}/photos/${clientId}`, bytes, photo, UPLOAD);

export const uploadReportPhoto = uploadTo("reports");
export const uploadActionPhoto = uploadTo("actions");

/** An image tag cannot send the access token, so a photo is fetched and shown from memory. */
export const photoDataUri = async (id, size = "full") =>
  jpegDataUri(await api.bytes(`/photos/${id}`, { params: { size } }));

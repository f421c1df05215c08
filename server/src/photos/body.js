import { Refusal } from "../refusal.js";

export const UPLOAD_TYPES = ["application/octet-stream", "image/jpeg", "image/png", "image/webp"];

const tooLarge = () => new Refusal(413, "core:too_large");

/** Reads an upload straight into one buffer. Fastify's own reader would hold it twice. */
export async function readUpload({ headers, routeOptions: { bodyLimit } }, body) {
  const room = Number(headers["content-length"] ?? bodyLimit);
  if (room > bodyLimit) throw tooLarge();
  const bytes = Buffer.allocUnsafeSlow(room);
  let filled = 0;
  try {
    // Destroying the request would close its socket before a refusal could be sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      if (filled + chunk.length > room) throw tooLarge();
      filled += chunk.copy(bytes, filled);
    }
  } catch (error) {
    body.resume();
    throw error instanceof Refusal ? error : new Refusal(400, "core:bad_request");
  }
  return bytes.subarray(0, filled);
}

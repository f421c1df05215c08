import { randomUUID } from "node:crypto";
import sharp from "sharp";

export const SECRET = "Takes warfarin daily";

export const pictureIn = (background) =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Publishes a notice and adds the ready-made health form to a plant. */
export async function addHealth({ admin }) {
  await admin.put("/privacy-notice", { text: "We look after your data." });
  const form = await admin.post("/templates/starters", { starter: "health", language: "en" });
  const [discomfort, , symptoms] = form.questions;
  const body = (given) => ({
    clientId: randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    consentVersion: 1,
    answers: [
      { questionId: discomfort.id, value: true },
      { questionId: symptoms.id, value: SECRET },
    ],
    ...given,
  });
  return { form, body, send: (author, given) => author.post("/reports", body(given)) };
}

export const addPhoto = async (author, { id }, colour = "red") =>
  author.put(`/reports/${id}/photos/${randomUUID()}`, await pictureIn(colour));

export const holdsSecret = (reply) => JSON.stringify(reply).includes(SECRET);

import { fork } from "node:child_process";
import { PHOTO_LIMITS } from "@osr/domain/photos";
import limitTo from "p-limit";
import { Refusal } from "../refusal.js";

/*
 * Pictures are drawn one at a time in a second process. In this one they would fill the four
 * threads that passwords and the web app's files need, each thread would keep the memory of its
 * largest picture, and a decoder's crash would stop the server.
 */

// JPEG, PNG and WebP. Checked first, so that no other decoder (SVG, TIFF, …) ever sees an upload.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const IDLE_MS = 60_000;
const inTurn = limitTo(1);

let drawer;
let idleTimer;

function startDrawer() {
  const child = fork(new URL("drawing-process.js", import.meta.url), {
    serialization: "advanced",
    stdio: ["pipe", "inherit", "inherit", "ipc"],
    execArgv: ["--expose-gc", "--max-semi-space-size=1"],
    // With one pool of memory for all its threads, glibc keeps a third as much.
    env: { ...process.env, MALLOC_ARENA_MAX: "1" },
  });
  // It keeps the server from ending only while it draws.
  child.channel?.unref();
  child.stdin?.on("error", () => {});
  return child.on("error", () => {});
}

function draw(bytes, limits) {
  clearTimeout(idleTimer);
  if (!drawer?.connected) drawer = startDrawer();
  const child = drawer;
  return new Promise((resolve, reject) => {
    const lost = (cause) => reject(new Error("The process that draws photos ended", { cause }));
    child.ref();
    child.once("exit", lost).once("error", lost);
    child.once("message", (outcome) => {
      child.off("exit", lost).off("error", lost).unref();
      idleTimer = setTimeout(() => child.connected && child.disconnect(), IDLE_MS).unref();
      resolve(outcome);
    });
    // In a message, the picture would be copied twice more.
    child.send({ length: bytes.length, limits });
    child.stdin.write(bytes);
  });
}

function refusal(name) {
  const values = { megapixels: PHOTO_LIMITS.pixels / 1e6 };
  return new Refusal(name === "not_an_image" ? 422 : 413, `photos:${name}`, { values });
}

/** An upload drawn anew as two upright JPEGs, which leaves all of its metadata behind. */
export async function prepareImage(bytes, { side, quality } = PHOTO_LIMITS) {
  if (!Buffer.isBuffer(bytes) || !SIGNATURES.test(bytes.toString("hex", 0, 12))) {
    throw refusal("not_an_image");
  }
  const { image, refused } = await inTurn(draw, bytes, { ...PHOTO_LIMITS, side, quality });
  if (refused) throw refusal(refused);
  return image;
}

import { createPassSender } from "../../queue";
import { sendLeftReports } from "../../sharedDevice";

async function sendOwn(passing) {
  const pass = await passing;
  return pass ? createPassSender(pass)() : 0;
}

/**
 * Sends what waits on this device, and gives whether nothing is left that could still go. `passing`
 * is a promise of the `{ server, userId, token }` of whoever is signed in, or of null.
 */
export async function sendWaiting(passing) {
  const left = await Promise.allSettled([sendOwn(passing), sendLeftReports()]);
  return left.every(({ value }) => value === 0);
}

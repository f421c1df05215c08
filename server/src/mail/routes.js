import { createSender } from "./send.js";

/** Mail has no routes; this is where the server loads its job. */
export default async function mailJob({ ctx }) {
  if (ctx.config.smtpUrl) ctx.jobs.add("mail", 5000, await createSender(ctx), { onAnyClock: true });
}

import { escapeUTF8 } from "entities";
import { keysOf, sameSecret } from "../accounts/keys.js";
import { signal } from "../live/signals.js";
import { dropMail } from "../mail/outbox.js";
import { notFound } from "../refusal.js";
import { languageOf, translatorFor } from "../texts.js";

/* The link in a digest. It works with no sign-in, and can do nothing but switch that digest. */

const signatureOf = async (ctx, { id, email }) => (await keysOf(ctx)).digest("digest", id, email);

export const switchPathOf = async (ctx, user) =>
  `/digest/${user.id}/${await signatureOf(ctx, user)}`;

/** A link stops working when its person leaves or changes their address. */
export async function ownerOfLink(ctx, { id, signature }) {
  const user = await ctx.db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();
  if (!user || !sameSecret(signature, await signatureOf(ctx, user))) throw notFound();
  return user;
}

export async function switchDigest(tx, user, digestEnabled) {
  await tx.db.updateTable("users").set({ digestEnabled }).where("id", "=", user.id).execute();
  if (!digestEnabled) await dropMail(tx, user, "digest:mail");
  signal(tx, [user.id], "me");
}

/**
 * The page of a `state`: "asking", "off" or "on". Mail filters open every link in a message, so
 * opening this one changes nothing. It is the page's script that then presses the button.
 */
export function switchPage(tag, state) {
  const t = translatorFor(tag);
  const say = (part) => escapeUTF8(t(`digest:page.${state}.${part}`));
  return `<!doctype html>
<html lang="${languageOf(tag)}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${say("title")}</title>
<style>
  main { max-width: 28rem; margin: 4rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui, sans-serif }
  h1 { font-size: 1.4rem }
  button { min-height: 3rem; padding: 0 1.25rem; font: inherit }
</style>
<main>
  <h1>${say("title")}</h1>
  <p>${say("message")}</p>
  <form method="post" action="?to=${state === "off" ? "on" : "off"}">
    <button>${say("button")}</button>
  </form>
</main>
${state === "asking" ? `<script src="/app/submit-form.js"></script>` : ""}
</html>
`;
}

import { email as emailAddress } from "@osr/domain/fields";
import { existsSync } from "node:fs";
import { describe, explained, Failure } from "./failure.js";
import { chosenDatabase } from "./storage.js";

async function chosenOrganisation(db, wanted) {
  const orgs = await db.selectFrom("orgs").select(["id", "name"]).orderBy("id").execute();
  if (orgs.length === 0) throw new Failure("There is no organisation yet. Sign in to create it.");
  const matches = orgs.filter(({ id, name }) => !wanted || [id, name].includes(wanted));
  if (matches.length === 1) return matches[0];
  const choices = orgs.map(({ id, name }) => `  ${id}  ${name}`);
  throw new Failure(["Name one organisation with --org:", ...choices].join("\n"));
}

/** Makes an address an active administrator and prints a sign-in code for it. */
export async function addAdmin(typed, options) {
  const email = emailAddress.safeParse(typed).data;
  if (!email) throw new Failure(`${typed} is not an email address.`);
  const database = chosenDatabase(options);
  if (database.file && !existsSync(database.file)) {
    throw new Failure(`${describe(database)} does not exist. Name the data folder with --data.`);
  }
  const { createContext, withDefaults } = await import("../context.js");
  const { makeAdmin } = await import("../accounts/rescue.js");
  const ctx = await explained(database, createContext(withDefaults({ database }), console));
  try {
    const org = await chosenOrganisation(ctx.db, options.org);
    const code = await makeAdmin(ctx, org.id, email);
    if (!code) throw new Failure(`${email} belongs to another organisation.`);
    console.log(`${email} is an administrator of ${org.name}.`);
    console.log(`Sign-in code for ${email}: ${code}`);
    console.log('Within 10 minutes, choose "I have a code" on the sign-in screen.');
  } finally {
    await ctx.close();
  }
}

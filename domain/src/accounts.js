import { z } from "zod";
import { area, emergencyFields, placeName } from "./areas.js";
import {
  addProblem,
  email,
  flag,
  id,
  instant,
  pageQuery,
  problem,
  text,
  textProblem,
} from "./fields.js";
import { LANGUAGES, ROLES } from "./model.js";

export const PASSWORD_LENGTH = { min: 8, max: 200 };
/** The one of a browser's two session cookies that the app can destroy. */
export const PASS_COOKIE = "osr_pass";
const MOST_INVITATIONS = 500;

function isTimeZone(name) {
  try {
    // Intl also takes offsets such as +05:00, which know nothing of daylight saving.
    return /^[a-z]/i.test(name) && Boolean(new Intl.DateTimeFormat("en", { timeZone: name }));
  } catch {
    return false;
  }
}

export const timeZone = z.string().trim().max(64).refine(isTimeZone);
const role = z.enum(ROLES);
const language = z.enum(LANGUAGES);
const displayName = text(1, 80);
const orgName = text(2, 80);
const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
export const areaIdList = z
  .array(id)
  .max(200)
  .overwrite((ids) => [...new Set(ids)]);

/** Not trimmed: a space is as good a character as any. */
const newPassword = z.string().superRefine((value, context) => {
  const found = textProblem(value, PASSWORD_LENGTH.min, PASSWORD_LENGTH.max);
  if (found) addProblem(context, found);
});
const typedPassword = z.string().max(4000);
const currentPassword = typedPassword.optional().describe("Needed if there is one");
const typedCode = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ""))
  .max(20);

export const codeRequest = z.object({ email });

/** A worker id as it is stored: dots, commas, spaces, hyphens and case do not matter. */
export const plainWorkerId = (typed) =>
  typed
    .normalize("NFKC")
    .replace(/[.,\s\p{Pd}\p{Cf}]/gu, "")
    .toUpperCase();

const workerId = z
  .string()
  .max(100, { abort: true })
  .overwrite(plainWorkerId)
  .refine((value) => /^[\p{L}\d/_]{1,30}$/u.test(value), { params: problem("worker_id") })
  .describe("A national id or a payroll number");

const activationCode = z
  .string()
  .max(100, { abort: true })
  // A code has no I, L or O, so whoever typed one has read it for a digit.
  .overwrite((typed) => plainWorkerId(typed).replace(/[IL]/g, "1").replaceAll("O", "0"));

/** The field that a request to sign in lacks, if any. */
function missingFrom({ email, workerId, code, password, activationCode, newPassword }) {
  if (!email && (!workerId || code)) return "email";
  if (activationCode === "") return "activationCode";
  if (activationCode) return newPassword ? null : "newPassword";
  if (code || (password && !newPassword)) return null;
  if (!email) return newPassword ? "activationCode" : "password";
  return password === "" ? "password" : "code";
}

export const signInRequest = z
  .object({
    email: email.optional(),
    workerId: workerId.optional(),
    orgId: id.optional().describe("With a worker id, if the server has several organisations"),
    code: typedCode.optional(),
    activationCode: activationCode.optional().describe("From an administrator; needs newPassword"),
    password: typedPassword.optional(),
    newPassword: newPassword.optional().describe("With either code: sets or resets the password"),
    cookie: z.boolean().default(false).describe("Keep the refresh token in an HttpOnly cookie"),
  })
  .superRefine((value, context) => {
    const missing = missingFrom(value);
    if (missing) addProblem(context, problem("required"), [missing]);
  });

export const sessionRequest = z.object({
  refreshToken: z.string().max(500).nullish().describe("Left out when a cookie holds it"),
});

export const passwordChange = z.object({
  password: newPassword,
  currentPassword,
});

export const addressCodeRequest = z.object({ email, currentPassword });
export const addressChange = z.object({ email, code: typedCode.min(1) });

export const profileChange = z
  .object({
    displayName,
    language,
    pushEnabled: z.boolean(),
    digestEnabled: z.boolean(),
    shiftId: id.nullable(),
  })
  .partial();

export const newOrganisation = z.object({
  name: orgName,
  country,
  firstArea: placeName,
  timezone: timeZone.default("America/Bogota"),
  displayName: displayName.optional().describe("The founder's own name"),
});

export const organisationChange = z
  .object({
    name: orgName,
    country,
    timezone: timeZone,
    guestReports: z.boolean(),
    ...emergencyFields,
  })
  .partial();

const siteIds = areaIdList.describe("Sites whose every area a supervisor handles");
const placement = {
  role: role.default("employee"),
  areaIds: areaIdList.default([]),
  siteIds: siteIds.optional(),
  shiftId: id.nullish(),
};
export const invitation = z
  .object({
    email: email.optional(),
    workerId: workerId.optional(),
    ...placement,
    displayName: text(0, 80).optional(),
    active: z.boolean().default(true),
  })
  .superRefine((value, context) => {
    if (!value.email && !value.workerId) addProblem(context, problem("required"), ["email"]);
  });
export const invitations = z.object({
  emails: z
    .array(z.string().max(1000))
    .min(1)
    .max(MOST_INVITATIONS)
    .describe("Each an address, or `Name <address>`"),
  ...placement,
});

/** The `email` and `displayName` in an address or in `Name <address>`; undefined where unusable. */
export function readInvitee(typed) {
  const [, name, address = typed] = /^"?([^"<>]*)"? *<([^<>]*)>$/.exec(typed.trim()) ?? [];
  return { email: email.safeParse(address).data, displayName: displayName.safeParse(name).data };
}

export const userChange = z
  .object({
    email: email.describe("Only its owner can change it"),
    workerId,
    role,
    areaIds: areaIdList,
    siteIds,
    shiftId: id.nullable(),
    displayName,
    active: z.boolean(),
    committee: z.boolean(),
  })
  .partial();

export const memberQuery = pageQuery.extend({
  q: text(0, 100).optional().describe("Part of a name"),
  role: role.optional(),
  areaId: id.optional(),
});
export const userQuery = memberQuery.extend({
  q: text(0, 100).optional().describe("Part of a name, an address or a worker id"),
  active: flag.optional(),
  invited: flag.optional(),
});

export const organisation = z.object({
  id,
  name: z.string(),
  country: z.string(),
  timezone: z.string(),
  emergencyInstruction: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  guestReports: z.boolean().describe("Whether a poster's key lets someone report with no account"),
  hasCommittee: z.boolean().default(false).describe("Whether anyone reads reports as committee"),
  namesVersion: z.number().describe("Rises when the name of a person or an area changes or goes"),
  createdAt: instant,
});

export const member = z.object({ id, displayName: z.string(), role, areaIds: z.array(id) });

export const user = member.extend({
  orgId: id,
  siteIds: z.array(id).default([]),
  siteAreaIds: z.array(id).optional().describe("On one's own user: the areas of those sites"),
  shiftId: id.nullable().default(null),
  authSubject: z.string().nullable().describe("The account's id, from the first sign-in on"),
  email: z.string().nullable(),
  emailConfirmed: z.boolean().describe("True once the person has entered a code sent to it"),
  workerId: z.string().nullish().describe("Given to administrators only"),
  active: z.boolean(),
  committee: z.boolean().default(false).describe("Reads across areas, without authors' names"),
  pushEnabled: z.boolean(),
  language: language.nullable(),
  guest: z.boolean().describe("True for someone who came in by a poster, with no account"),
  coveredAreaIds: z.array(id).optional().describe("In GET /me, while covering for a colleague"),
  invited: z.boolean().describe("True until the first sign-in"),
});

export const invitee = user.extend({
  activationCode: z.string().optional().describe("For someone with a worker id"),
  expiresAt: instant.optional().describe("When that code stops working"),
});

export const signInOptions = z.object({
  awaitsOperator: z.boolean().describe("True on a new server, whose first code is in its terminal"),
});

export const tokenPair = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable().describe("Null when a cookie holds it"),
  userId: id.nullable(),
});
export const signedIn = tokenPair.extend({ user: user.nullable() });

export const me = z.object({
  user: user.nullable(),
  org: organisation.nullable(),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  digestEnabled: z.boolean().default(false).describe("Whether the morning digest is wanted"),
  resets: z
    .array(
      z.object({
        at: instant,
        way: z.enum(["activationCode", "email"]),
        issuedBy: z.string().nullable().describe("The administrator, unless they have left"),
      }),
    )
    .describe("Each time that someone got into this account without its password, newest first"),
  onlyMember: z.boolean().describe("True for an administrator with no other active member"),
  sendsMail: z.boolean().describe("False if codes appear in the operator's terminal instead"),
});

export const createdOrganisation = z.object({ org: organisation, area });

export const invitationResults = z.object({
  invited: z.array(user),
  skipped: z.array(z.object({ email: z.string(), reason: z.string() })),
});

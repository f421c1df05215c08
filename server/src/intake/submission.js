import { handlesReport } from "@osr/domain/access";
import { checkAnswers, valuesOf } from "@osr/domain/answers";
import { problem } from "@osr/domain/fields";
import { areaOfReport } from "@osr/domain/routing";
import { invalid } from "../refusal.js";
import { DAY } from "../time.js";
import { contentOf } from "../reports/content.js";
import { sealedContent } from "../sensitive/store.js";
import { cannotHideYet, notOwnArea } from "./on-behalf.js";

const LONGEST_WAIT = 90 * DAY;

/**
 * Works out when Submit was pressed, by the server's clock. The device's clock may be wrong, so
 * only the gap between its two readings is used.
 */
function submissionTime({ submittedAt, sentAt }, now) {
  const waited = Date.parse(sentAt) - Date.parse(submittedAt);
  return waited >= 0 && waited <= LONGEST_WAIT ? now - waited : now;
}

function strayAnswers({ questions }, answers) {
  const unanswered = new Set(questions.map(({ id }) => id));
  const problems = {};
  for (const { questionId } of answers) {
    if (unanswered.delete(questionId)) continue;
    const known = questions.some(({ id }) => id === questionId);
    problems[questionId] = problem(known ? "repeated_answer" : "unknown_question");
  }
  return problems;
}

const guestNameIn = ({ guestName, guestCompany, confidential }) =>
  (!confidential && [guestName, guestCompany].filter(Boolean).join(", ")) || null;

/** The new report that a submission asks for, or the refusal that names what is wrong with it. */
export function reportFrom(
  { user, author, body, template, seesEarlier },
  { areas, managementForms, now },
) {
  if (!template) return invalid({ templateId: problem("unknown_form") });
  const isArea = (id) => areas.has(id);
  const { answers, problems } = checkAnswers(template.questions, valuesOf(body.answers), isArea);
  Object.assign(problems, strayAnswers(template, body.answers));
  if (body.areaId && !isArea(body.areaId)) problems.areaId = problem("answer_area");
  if (body.submittedAt && !body.sentAt) problems.sentAt = problem("missing");
  if (Object.keys(problems).length > 0) return invalid(problems);

  const content = contentOf(template, answers);
  const choice = { chosenAreaId: content.areaId ?? body.areaId, confidential: body.confidential };
  // A report that waited on a phone follows the stricter of its own version and today's.
  const today = managementForms.find(({ id }) => id === template.id);
  const wholeForm = template.managementOnly || Boolean(today);
  if (template.sensitive || today?.sensitive) Object.assign(content, sealedContent(template));
  const managementOnly = wholeForm || body.managementOnly;
  const areaId = areaOfReport(choice, author, (id) => areas.get(id)?.active);
  const onBehalf = author !== user;
  if (onBehalf && !handlesReport(user, { orgId: user.orgId, areaId, managementOnly }))
    return notOwnArea();
  if (onBehalf && body.confidential && author.joinedAt === null) return cannotHideYet();
  return Object.assign(content, {
    areaId,
    clientId: body.clientId,
    authorId: author.id,
    enteredById: onBehalf ? user.id : null,
    guest: Boolean(user.guestKey),
    guestName: user.guestKey ? guestNameIn(body) : null,
    confidential: body.confidential,
    managementOnly,
    passOn: wholeForm ? "never" : null,
    submittedAt: submissionTime(body, now),
    // If the author lost access to the earlier report while this one was queued, only the link is
    // dropped.
    followUpOfId: seesEarlier ? body.followUpOfId : null,
  });
}

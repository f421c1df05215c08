import { checkAnswers, factsOf, visibleQuestions } from "@osr/domain/answers";
import { isAreaQuestion } from "@osr/domain/question-kinds";

/*
 * These functions read a record of the outbox, or give its next state. outbox.js describes its
 * shape.
 */

export const MOST_TRIES = 5;

/** Besides the API's kinds, a photo's file can be "missing", or unreadable for an "unknown" reason. */
const FINAL_ERRORS = ["refused", "validation", "missing"];
const PASSING_ERRORS = ["timeout", "server", "malformed", "unknown"];

/** Whether a report or photo failed in a way that trying again by itself will not mend. */
export const isRefused = ({ failure }) => FINAL_ERRORS.includes(failure?.kind);

export const isDraft = (record) => record?.syncState === "local";
export const isQueued = (record) => ["pending", "failed"].includes(record?.syncState);
export const hasFailed = (record) =>
  record.syncState === "failed" || record.photos.some((photo) => photo.failure);
export const isSynced = (record) => record.syncState === "synced";
export const queuedPhotos = (record) =>
  isSynced(record) ? record.photos.filter(({ held }) => !held) : [];
/** Whether its owner has asked for something in it to be sent. */
export const isUnsent = (record) => isQueued(record) || queuedPhotos(record).length > 0;

/** Whether it was queued while its author was signed in at another address than `server`. */
export const isForOtherAddress = (record, server) => isUnsent(record) && record.server !== server;

// Every area is accepted here, because only the server knows which areas exist.
export const checkContent = ({ template, values }) =>
  checkAnswers(template.questions, values, () => true);

function readFacts(content) {
  const { template } = content;
  const facts = factsOf(template, checkContent(content).answers);
  return template.sensitive ? { ...facts, summary: template.title } : facts;
}

// The sender asks about every waiting report before it sends each one. An edit makes a new content.
const knownFacts = new WeakMap();

export function factsOfContent(content) {
  if (!knownFacts.has(content)) knownFacts.set(content, readFacts(content));
  return knownFacts.get(content);
}

/** Whether it says that someone is in danger now, and has not reached the server. */
export const isUntoldDanger = (record) =>
  !isSynced(record) && factsOfContent(record.content).dangerNow;

export const asksForArea = ({ template, values }) =>
  visibleQuestions(template.questions, values).some(isAreaQuestion);

/*
 * `homeArea` is the answer that the form suggests for its area question, until the author gives
 * one. An area that they did not choose would narrow down who a hidden author is.
 */
export function withNameHidden(content, confidential) {
  const chosen = Object.entries(content.values).filter(([id]) => !content.homeArea?.[id]);
  const values = { ...Object.fromEntries(chosen), ...(!confidential && content.homeArea) };
  return { ...content, values, confidential };
}

export const withAnswer = (content, id, value) => ({
  ...content,
  values: { ...content.values, [id]: value },
  homeArea: content.homeArea?.[id] ? null : content.homeArea,
});

export const isForManagement = (content) =>
  Boolean(content.managementOnly || content.template.managementOnly);

/**
 * The body of POST /reports or /checks. Both times come from the device's clock and the server uses
 * only the gap between them, so a wrong clock does no harm.
 */
export const submissionOf = ({ clientId, content, submittedAt }) => ({
  clientId,
  asCheck: content.asCheck,
  templateId: content.template.id,
  templateVersion: content.template.version,
  answers: checkContent(content).answers,
  areaId: asksForArea(content) ? null : content.areaId,
  confidential: content.confidential,
  managementOnly: isForManagement(content),
  consentVersion: content.consentVersion,
  followUpOfId: content.followUpOfId,
  onBehalfOfId: content.onBehalfOf?.id,
  guestName: content.guestName,
  guestCompany: content.guestCompany,
  submittedAt,
  sentAt: new Date().toISOString(),
});

const withPhotos = (record, photos) => (photos.length > 0 ? { ...record, photos } : null);

/** A check that passed has no report, and so no place for photos. */
export const afterReportSent = ({ clientId, photos }, { id, number, check }) =>
  id &&
  withPhotos({ clientId, syncState: "synced", reportId: id, number, checkId: check?.id }, photos);

export const withHeldPhotos = (record, { id, title }, photos) =>
  withPhotos({ clientId: id, syncState: "synced", actionId: id, title }, [
    ...(record ? queuedPhotos(record) : []),
    ...photos.map(({ clientId }) => ({ clientId, held: true })),
  ]);

export const released = (record) =>
  record && { ...record, photos: record.photos.map(({ held, ...photo }) => photo) };

export const withoutPhoto = (record, clientId) =>
  withPhotos(
    record,
    record.photos.filter((photo) => photo.clientId !== clientId),
  );

/** The rule that reports and photos share: which errors use up a try, and which end the trying. */
function afterError(item, { kind, reason }) {
  const failure = { kind, reason };
  if (FINAL_ERRORS.includes(kind)) return { ...item, failure };
  if (!PASSING_ERRORS.includes(kind)) return item;
  const tries = (item.tries ?? 0) + 1;
  return tries < MOST_TRIES ? { ...item, tries } : { ...item, tries, failure };
}

export function afterReportError(record, error) {
  if (error.kind === "validation") return asDraft(record, error);
  const tried = afterError(record, error);
  return tried.failure ? { ...tried, syncState: "failed" } : tried;
}

export const afterPhotoError = (record, clientId, error) => ({
  ...record,
  photos: record.photos.map((photo) =>
    photo.clientId === clientId ? afterError(photo, error) : photo,
  ),
});

function asDraft({ clientId, photos, revision, savedAt, ...record }, { fields, reason }) {
  // A link's area has no field in which it could be corrected.
  const content = fields.areaId ? { ...record.content, areaId: null } : { ...record.content };
  // A form that has stopped being a checklist still takes the same answers as a report.
  if (fields.templateId) delete content.asCheck;
  const fieldErrors = Object.keys(fields).length > 0 ? fields : { body: reason ?? null };
  return { clientId, syncState: "local", content, photos, revision, savedAt, fieldErrors };
}

/** A refused report as a draft that its author can change, with the server's reason on it. */
export const reopened = (record) =>
  record && isRefused(record) ? asDraft(record, { fields: {}, ...record.failure }) : record;

export function retried(record) {
  if (!record || !hasFailed(record)) return record;
  const photos = record.photos.map(({ clientId, held }) => ({ clientId, held }));
  if (isSynced(record)) return { ...record, photos };
  return { ...record, syncState: "pending", tries: 0, failure: undefined };
}

export const ROLES = ["employee", "supervisor", "manager", "admin"];
export const CATEGORIES = ["unsafe_condition", "hazard", "training_need", "incident", "general"];
export const QUESTION_KINDS = ["yes_no", "choice", "text", "severity", "area"];
export const SEVERITIES = [1, 2, 3, 4, 5];
export const ACTION_STATUSES = ["open", "done", "cancelled"];
export const LANGUAGES = ["en", "es"];

/** Drafts never leave the device, so the server knows every status but `draft`. */
export const OPEN_STATUSES = ["submitted", "in_review", "action_planned"];
export const FIXED_STATUSES = ["resolved", "closed"];
export const SENT_STATUSES = [...OPEN_STATUSES, ...FIXED_STATUSES, "rejected"];
export const STATUSES = ["draft", ...SENT_STATUSES];

/** A report of this severity or more counts as serious. */
export const SERIOUS = 4;

export const HAZARD_CLASSES = [
  "mechanical",
  "electrical",
  "premises",
  "heights",
  "confined_space",
  "traffic",
  "technological",
  "public",
  "chemical",
  "physical",
  "biological",
  "biomechanical",
  "psychosocial",
  "natural",
];
export const DEFICIENCIES = ["very_high", "high", "medium", "low"];
export const EXPOSURES = ["continuous", "frequent", "occasional", "sporadic"];
export const CONSEQUENCES = ["death", "permanent_harm", "time_off", "no_time_off"];
export const RISK_LEVELS = ["I", "II", "III", "IV"];
const URGENCIES = ["before_task", "this_month", "when_possible"];
export const TOPICS = [
  "heights",
  "forklift",
  "lifting",
  "chemicals",
  "machines",
  "electrical",
  "first_aid",
  "fire",
  "protective_equipment",
  "confined_space",
];

/** The hierarchy of controls, most effective first. */
export const CONTROL_LEVELS = [
  "elimination",
  "substitution",
  "engineering",
  "administrative",
  "protective_equipment",
];
export const CAUSES = [
  "equipment",
  "maintenance",
  "housekeeping",
  "design",
  "procedure",
  "training",
  "workload",
  "outside",
];

/**
 * What an answer stands for, whatever the question's wording: the kind of question that can carry
 * each meaning and, for some choices, the codes that its options can stand for.
 */
export const MEANINGS = {
  summary: { kind: "text" },
  spot: { kind: "text" },
  danger_now: { kind: "yes_no" },
  hurt: { kind: "yes_no" },
  occurred_on: { kind: "text" },
  done_on_spot: { kind: "text" },
  suggested_fix: { kind: "text" },
  hazard_class: { kind: "choice", codes: HAZARD_CLASSES },
  task: { kind: "text" },
  exposure: { kind: "choice", codes: EXPOSURES },
  people_exposed: { kind: "choice" },
  consequence: { kind: "choice", codes: CONSEQUENCES },
  controls: { kind: "choice", codes: DEFICIENCIES },
  topic: { kind: "choice", codes: TOPICS },
  own_topic: { kind: "text" },
  why_now: { kind: "choice" },
  audience: { kind: "choice" },
  urgency: { kind: "choice", codes: URGENCIES },
};

export const LIMITS = { answer: 2000, note: 1000, summary: 140, questions: 100, photos: 5 };

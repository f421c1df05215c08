import { CODE_WORDS, templateInput } from "@osr/domain/forms";
import { MEANINGS } from "@osr/domain/model";
import { kindOf } from "@osr/domain/question-kinds";
import { v7 as newId } from "uuid";
import { resources } from "../texts.js";

const required = true;
const check = (name, failSeverity) => [
  { name, kind: "yes_no", required, passValues: [true], failSeverity },
  { name: `${name}_detail`, kind: "text", required, after: [name, [false]] },
];

/*
 * A question's `name` is its key in locales/starters.json and, if there is one so named, its
 * meaning. `after` lists the answers that show it: a boolean, an option's code, or null for an
 * option without one. Required questions come early, so that a short report needs little scrolling.
 * The area follows them: it is filled in beforehand, and must be seen to be corrected or left out.
 */
const OUTLINES = {
  unsafe_condition: {
    category: "unsafe_condition",
    questions: [
      { name: "summary", required },
      { name: "severity", kind: "severity", required },
      { name: "danger_now", required },
      { name: "area", kind: "area" },
      { name: "spot" },
      { name: "done_on_spot" },
      { name: "suggested_fix" },
    ],
  },
  hazard: {
    category: "hazard",
    questions: [
      { name: "hazard_class", required },
      { name: "summary", required },
      { name: "exposure", required },
      { name: "consequence", required },
      { name: "danger_now", required, after: ["consequence", ["death", "permanent_harm"]] },
      { name: "area", kind: "area" },
      { name: "task" },
      { name: "people_exposed" },
      { name: "controls" },
      { name: "controls_detail", kind: "text", after: ["controls", ["high", "medium", "low"]] },
      { name: "suggested_fix" },
    ],
  },
  training_need: {
    category: "training_need",
    questions: [
      { name: "topic", required },
      { name: "own_topic", required, after: ["topic", [null]] },
      { name: "urgency", required },
      { name: "area", kind: "area" },
      { name: "task" },
      { name: "why_now" },
      { name: "audience" },
    ],
  },
  incident: {
    category: "incident",
    questions: [
      { name: "summary", required },
      { name: "hurt" },
      { name: "occurred_on", format: "date" },
      { name: "severity", kind: "severity", required },
      { name: "danger_now", required },
      { name: "area", kind: "area" },
      { name: "spot" },
      { name: "done_on_spot" },
    ],
  },
  weekly_check: {
    category: "general",
    questions: [
      ...["walkways", "equipment", "emergency", "protection"].flatMap((name) => check(name)),
      { name: "area", kind: "area" },
    ],
  },
  idea: {
    category: "general",
    questions: [
      { name: "summary", required },
      { name: "area", kind: "area" },
      { name: "benefit", kind: "choice" },
      { name: "suggested_fix" },
    ],
  },
  finding: {
    category: "general",
    questions: [
      { name: "summary", required },
      { name: "raised_by", kind: "choice", required },
      { name: "severity", kind: "severity", required },
      { name: "area", kind: "area" },
      { name: "reference", kind: "text" },
      { name: "suggested_fix" },
    ],
  },
  health: {
    category: "general",
    sensitive: true,
    questions: [
      { name: "discomfort", kind: "yes_no" },
      { name: "body_part", kind: "choice", after: ["discomfort", [true]] },
      { name: "symptoms", kind: "text", after: ["discomfort", [true]] },
      { name: "from_work", kind: "choice", after: ["discomfort", [true]] },
      { name: "strain", kind: "choice" },
      { name: "restriction", kind: "yes_no" },
      { name: "restriction_detail", kind: "text", after: ["restriction", [true]] },
      { name: "wants_talk", kind: "yes_no" },
    ],
  },
  equipment_check: {
    category: "general",
    questions: [
      { name: "spot", required },
      ...check("brakes", 4),
      ...check("guards", 4),
      ...check("warnings", 3),
      ...check("leaks", 3),
      { name: "area", kind: "area" },
      { name: "hours", kind: "text", format: "number", unit: "h" },
    ],
  },
};

function optionsOf(name, { options = [], hints }, domain) {
  const codes = MEANINGS[name]?.codes ?? [];
  return {
    options: [...codes.map((code) => domain[CODE_WORDS[name]][code]), ...options],
    optionCodes: codes,
    optionHints: codes.map((code) => hints?.[code] ?? null),
  };
}

function conditionOn(parent, answers) {
  const chosen = (option, index) => answers.includes(parent.optionCodes[index] ?? null);
  const values = kindOf(parent).hasOptions ? parent.options.filter(chosen) : answers;
  return { questionId: parent.id, values };
}

/** A starter form in one language, ready for `createTemplate`. */
export function starterForm(starter, language) {
  const { domain, starters } = resources[language];
  const { title, description, questions: texts } = starters[starter];
  const { questions, ...traits } = OUTLINES[starter];
  const built = new Map();
  for (const { name, after, ...question } of questions) {
    const words = { ...starters.shared[name], ...texts[name] };
    built.set(name, {
      ...question,
      ...(MEANINGS[name] && { kind: MEANINGS[name].kind, meaning: name }),
      ...optionsOf(name, words, domain),
      id: newId(),
      label: words.label,
      help: words.help,
      showIf: after && conditionOn(built.get(after[0]), after[1]),
    });
  }
  return templateInput.parse({ title, description, ...traits, questions: [...built.values()] });
}

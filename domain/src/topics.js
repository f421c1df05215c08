import { domainTexts } from "./locales.js";
import { LIMITS } from "./model.js";
import { fold, shorten, wordsOf } from "./text.js";

const nameKey = (name) => wordsOf(name).join(" ");

const LISTED = Object.values(domainTexts).flatMap(({ topic }) => Object.entries(topic));

/** The code of the listed topic with this name, in any language or as the form itself words it. */
function codeOf(label, { options = [], optionCodes } = {}) {
  const own = options.map((option, index) => [optionCodes?.[index], option]);
  const typed = nameKey(label);
  return [...own, ...LISTED].find(([code, name]) => code && nameKey(name) === typed)?.[0];
}

// Short enough for a database index even when every character is a long emoji.
const typedKey = (label) => [...fold(label)].slice(0, LIMITS.summary).join("");

/** What a report asks training in: the `topic` that groups it with others, and its `topicLabel`. */
export function topicOf(questions, { topic: chosen, own_topic: typed }) {
  const name = chosen?.code ? chosen.value : (typed ?? chosen)?.value;
  if (!name) return { topic: null, topicLabel: null };
  const topicLabel = shorten(name, LIMITS.summary);
  const question = questions.find(({ meaning }) => meaning === "topic");
  const topic = chosen?.code ?? codeOf(topicLabel, question) ?? typedKey(topicLabel);
  return { topic, topicLabel };
}

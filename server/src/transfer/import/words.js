import { SEVERITIES } from "@osr/domain/model";
import { fold, shorten } from "@osr/domain/text";
import { IMPORT_LIMITS, WORD_FIELDS } from "@osr/domain/transfer";
import { LRUCache } from "lru-cache";
import { plain } from "../sheets/heading.js";
import { askFor } from "../sheets/refusals.js";
import { areaFinder, unstoredArea } from "./areas.js";
import { categoryOf, inEveryLanguage, levelOf, stateOf } from "./vocabulary.js";

const NO_AREA_WORDS = inEveryLanguage("domain:noArea");
const LONGEST_WORDING = 200;
// A number off the scale in fewer rows than this is a slip, not another scale.
const STRAY_SHARE = 0.01;

/** Text without case, accents or differences in spacing. */
export const foldedLine = (text) => fold(text).replace(/\s+/g, " ");

const wordingOf = (written) => shorten(written, LONGEST_WORDING);
const known = (value, name = null) => ({ value, name, known: true });
const unknown = (value) => ({ value, name: null, known: false });

function areaMatcher(places) {
  const areas = areaFinder(places);
  const byId = new Map(places.areas.map((area) => [area.id, area]));
  let added = 0;
  return (written, given = written) => {
    if (given === null || NO_AREA_WORDS.includes(plain(given))) return known(null);
    const name = given.replace(/\s+/g, " ");
    const details = areas.read(name);
    if (!details) return unknown(null);
    if (areas.needsSite(name)) return { ...unknown(null), needsSite: true };
    const found = byId.get(given) ?? areas.find(name);
    if (!found && (added += 1) > IMPORT_LIMITS.newAreas) {
      throw askFor("area", "too_many_areas", { max: IMPORT_LIMITS.newAreas });
    }
    const area = found ?? areas.add(unstoredArea(name, details));
    return { value: area.id, name: area.name, known: byId.has(area.id) };
  };
}

function ownerMatcher(people) {
  const byId = new Map(people.map((person) => [person.id, person]));
  const byWord = new Map();
  for (const person of people) {
    const words = [person.displayName, person.email].filter(Boolean).map(plain);
    // A name that two people share names neither.
    for (const word of new Set(words)) byWord.set(word, byWord.has(word) ? null : person);
  }
  return (written, given) => {
    const person = given === undefined ? byWord.get(plain(written)) : byId.get(given);
    return person ? known(person.id, person.displayName) : unknown(null);
  };
}

const byVocabulary = (find, otherwise) => (written, given) => {
  const value = given ?? find(written);
  return value ? known(value) : unknown(otherwise);
};

/**
 * The wordings of a file's severity, category, area, status and owner columns. `count` them all
 * first; `match(field, written)` then gives `{ value, name, known }`.
 */
export function createWords({ words = {}, worstLevel }, { places, people }) {
  const perField = (make) => Object.fromEntries(WORD_FIELDS.map((field) => [field, make(field)]));
  const counted = perField(() => new Map());
  const given = perField(
    (field) =>
      new Map(
        Object.entries(words[field] ?? {}).map(([word, value]) => [
          foldedLine(wordingOf(word)),
          value,
        ]),
      ),
  );
  const severities = () => [...counted.severity.values()];

  /** Whether I could be the worst level, as in GTC 45, or the mildest. */
  function isOpenEnded() {
    const numerals = severities()
      .map(({ word }) => levelOf(word))
      .filter((found) => found?.roman);
    return numerals.length > 0 && numerals.every(({ level }) => level < 5);
  }

  function matchSeverity(written, value) {
    if (value !== undefined) return known(value);
    const { level, roman } = levelOf(written) ?? {};
    if (!SEVERITIES.includes(level) || (roman && !worstLevel && isOpenEnded()))
      return unknown(null);
    return known(roman && worstLevel === "I" ? SEVERITIES.length + 1 - level : level);
  }

  const matchers = {
    severity: matchSeverity,
    category: byVocabulary(categoryOf, "general"),
    area: areaMatcher(places),
    status: byVocabulary(stateOf, "open"),
    owner: ownerMatcher(people),
  };
  const remembered = (work) => new LRUCache({ max: 2000, memoMethod: (key) => work(key) });
  const keys = remembered((word) => foldedLine(word));
  const matches = perField((field) =>
    remembered((word) => matchers[field](word, given[field].get(keys.memo(word)))),
  );
  const match = (field, written) => matches[field].memo(wordingOf(written));

  function count(field, written) {
    const word = wordingOf(written);
    const [wordings, key] = [counted[field], keys.memo(word)];
    // Matching an area is what holds the file to the limit on new ones.
    if (field === "area") match(field, word);
    if (wordings.has(key)) wordings.get(key).count += 1;
    else if (wordings.size < IMPORT_LIMITS.wordings) wordings.set(key, { word, count: 1 });
    else if (field === "severity") {
      throw askFor(field, "too_many_severities", { max: IMPORT_LIMITS.wordings });
    }
  }

  const listOf = (field) =>
    [...counted[field].values()]
      .map((wording) => ({ ...wording, ...match(field, wording.word) }))
      .sort((a, b) => a.known - b.known || b.count - a.count);

  /** What must be asked before the file is imported, by the query field that answers it. */
  function questions() {
    const total = severities().reduce((sum, wording) => sum + wording.count, 0);
    const open = listOf("severity").filter((wording) => !wording.known);
    const numerals = isOpenEnded() ? open.filter(({ word }) => levelOf(word)?.roman) : [];
    const others = open.filter((wording) => !numerals.includes(wording));
    const onlyStrays =
      others.every(({ word }) => levelOf(word)?.counted) &&
      others.reduce((sum, wording) => sum + wording.count, 0) <= total * STRAY_SHARE;
    const named = (list) =>
      list
        .slice(0, 20)
        .map(({ word }) => `“${shorten(word, 40)}”`)
        .join(", ");
    return {
      ...(numerals.length > 0 && {
        worstLevel: { key: "transfer:worst_level", words: named(numerals) },
      }),
      ...(!onlyStrays && { words: { key: "transfer:unknown_severity", words: named(others) } }),
    };
  }

  return { count, match, questions, isOpenEnded, lists: () => perField(listOf) };
}

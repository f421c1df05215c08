import AsyncStorage from "@react-native-async-storage/async-storage";
import { takingTurns } from "./takingTurns";

const KEY = "osr:log";
const MOST_ENTRIES = 50;
const MOST_FRAMES = 6;
const STACK_FRAME = /^\s*at .*:\d+:\d+\)?$|^\S*@.*:\d+:\d+$/;

const inTurn = takingTurns();
const storedEntries = async () => JSON.parse(await AsyncStorage.getItem(KEY)) ?? [];

/**
 * An error's message can quote what somebody typed, so only its type and where it happened are
 * kept.
 */
function describe(error) {
  if (!(error instanceof Error)) return "unknown";
  if (error.kind) return [error.kind, error.status, error.code].filter(Boolean).join(" ");
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  const frames = lines.filter((line) => STACK_FRAME.test(line)).slice(0, MOST_FRAMES);
  return [error.name, ...frames].join("\n");
}

/** Adds to the short log that Settings can copy. `during` must hold nothing that a person typed. */
export function logError(during, error) {
  const entry = { at: new Date().toISOString(), text: `${during}: ${describe(error)}` };
  inTurn(async () => {
    // A failure that repeats keeps only its latest entry, so that it cannot push out the others.
    const others = (await storedEntries()).filter(({ text }) => text !== entry.text);
    await AsyncStorage.setItem(KEY, JSON.stringify([...others, entry].slice(-MOST_ENTRIES)));
  }).catch(() => {});
}

/** The times in the log could tell the device's next user when a hidden name's report was written. */
export const clearLog = () => inTurn(() => AsyncStorage.removeItem(KEY));

export const readLog = async () =>
  (await inTurn(storedEntries)).map(({ at, text }) => `${at} ${text}`);

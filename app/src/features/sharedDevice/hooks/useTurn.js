import { useEffect, useEffectEvent, useState } from "react";
import { logError } from "../../../helpers/log";
import { isQueued, isUntoldDanger, useOutbox } from "../../queue";
import { noteActivity, noteReport, prolongTurn, readTimeLeft } from "../lib/turn";

const TICK_MS = 1000;

/** Calls `onReport` for each report that is submitted from now on. */
function useEachReport(onReport) {
  const { outbox } = useOutbox();
  const latest = useEffectEvent(onReport);
  useEffect(() => {
    const since = new Date().toISOString();
    const seen = new Set();
    return outbox.subscribe(() => {
      for (const record of outbox.getState().records.filter(isQueued)) {
        if (record.submittedAt >= since && !seen.has(record.clientId)) latest(record);
        seen.add(record.clientId);
      }
    });
  }, [outbox]);
}

/** The milliseconds `left` of the signed-in person's turn, undefined until read, and ways to prolong it. */
export function useTurn(shared) {
  const [left, setLeft] = useState();
  function take(step) {
    if (!shared) return;
    // A turn that cannot be stored must not keep anyone from reporting.
    step().then(setLeft, (error) => {
      logError("timing a shared device", error);
      setLeft(Infinity);
    });
  }

  const tick = useEffectEvent(() => take(readTimeLeft));
  useEffect(() => {
    if (!shared) return;
    tick();
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [shared]);
  // What to do about a danger stays on screen until the device is left alone.
  useEachReport((record) => take(isUntoldDanger(record) ? prolongTurn : noteReport));

  return {
    left: shared ? left : Infinity,
    onActivity: () => take(noteActivity),
    stay: () => take(prolongTurn),
  };
}

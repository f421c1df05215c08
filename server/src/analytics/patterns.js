import { eachFact } from "../facts/facts.js";
import { isAccepted } from "./period.js";
import { createRates, windowsOf } from "./rates.js";
import { createRecurring } from "./recurring.js";

/** The patterns that look back over a year, whatever the range. Areas are not yet named. */
export async function findPatterns(db, view, isActive) {
  const windows = windowsOf(view);
  const rates = createRates(view, windows);
  const recurring = createRecurring(view, windows);
  await eachFact(db, view, windows, (fact) => {
    if (!isAccepted(fact)) return;
    rates.add(fact);
    recurring.add(fact);
  });
  return {
    until: windows.to,
    rising: rates.rising(),
    recurring: await recurring.patterns(db),
    silent: rates.silent(isActive),
  };
}

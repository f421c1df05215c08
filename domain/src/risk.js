/* GTC 45: risk = deficiency × exposure × consequence. */

const DEFICIENCY = { very_high: 10, high: 6, medium: 2 };
const EXPOSURE = { continuous: 4, frequent: 3, occasional: 2, sporadic: 1 };
const CONSEQUENCE = { death: 100, permanent_harm: 60, time_off: 25, no_time_off: 10 };
const LOWEST_SCORE = { I: 600, II: 150, III: 40, IV: 0 };
const LOWEST_PROBABILITY = { very_high: 24, high: 10, medium: 6, low: 2 };

/** The factors as the guide's numbers. A low deficiency has none, and so no probability or band. */
export function factorValuesOf(factors) {
  const deficiency = DEFICIENCY[factors.deficiency] ?? null;
  const [exposure, consequence] = [EXPOSURE[factors.exposure], CONSEQUENCE[factors.consequence]];
  const probability = deficiency && deficiency * exposure;
  const band = Object.keys(LOWEST_PROBABILITY).find(
    (name) => probability >= LOWEST_PROBABILITY[name],
  );
  return { deficiency, exposure, consequence, probability, band: band ?? null };
}

/** The guide gives a low deficiency no value: it has no score and is always level IV. */
export function assessRisk({ deficiency, exposure, consequence }) {
  const values = factorValuesOf({ deficiency, exposure, consequence });
  const score = values.probability && values.probability * values.consequence;
  const level = Object.keys(LOWEST_SCORE).find((name) => (score ?? 0) >= LOWEST_SCORE[name]);
  return { deficiency, exposure, consequence, score, level };
}

/** The factors that a worker's answers suggest, from `meaningsOf`; null where they say nothing. */
export const suggestedFactors = ({ controls, exposure, consequence }) => ({
  deficiency: controls?.code ?? null,
  exposure: exposure?.code ?? null,
  consequence: consequence?.code ?? null,
});

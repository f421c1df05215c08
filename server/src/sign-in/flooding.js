import { tooFast } from "../refusal.js";

const REQUESTS_A_MINUTE = 1000;

/**
 * A hook for routes whose body names an `email` or a `workerId`. A shift shares its network address's rate limit,
 * so requests about one account may use only part of it: the rest are refused and not counted.
 */
export function limitFlooding(app) {
  const byNetwork = app.createRateLimit();
  const byAccount = app.createRateLimit({
    max: REQUESTS_A_MINUTE,
    keyGenerator: ({ ip, body }) => `${ip} ${body.workerId ?? body.email}`,
  });
  return async (request) => {
    const { isExceeded, ttlInSeconds } = await byAccount(request);
    if (!isExceeded) return;
    await byNetwork(request, { refund: true });
    throw tooFast(ttlInSeconds);
  };
}

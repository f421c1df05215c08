const CHECK_EVERY_MS = 10_000;
const LEAST_PAUSE_MS = 1000;
const pauseAfterTry = (tries) => 2000 * 3 ** (tries - 1);

/**
 * Sends jobs one at a time. `nextJob()` gives `{ send, fail }` or nothing, where `fail(error)`
 * records an error and resolves with `{ settled, tries }`: whether the job is off the lane, and its
 * count of tries if this error used one up.
 */
export function createLane({ nextJob, clock, onSent }) {
  let pass = null;
  let sentAny = false;
  let pause = { until: 0 };

  function pauseFor(milliseconds, { demanded = false } = {}) {
    pause = { until: clock() + milliseconds, demanded };
    return milliseconds;
  }

  async function sendAll() {
    for (let job = nextJob(); job; job = nextJob()) {
      try {
        await job.send();
        sentAny = true;
      } catch (error) {
        const { settled, tries } = await job.fail(error).catch(() => ({}));
        if (settled) continue;
        if (error.kind === "rateLimited") return pauseFor(error.retryAfterMs, { demanded: true });
        if (tries) return pauseFor(pauseAfterTry(tries));
        // A network that flaps must not set off request after request.
        pauseFor(LEAST_PAUSE_MS);
        break;
      }
    }
    return CHECK_EVERY_MS;
  }

  function endPass() {
    if (sentAny) onSent?.();
    [pass, sentAny] = [null, false];
  }

  return {
    /** Sends what it can, and resolves with the milliseconds after which to run again. */
    async run() {
      const left = pause.until - clock();
      if (left > 0) return left;
      pass ??= sendAll().finally(endPass);
      return pass;
    },
    /** Ends a pause, unless the server asked for it. */
    hurry() {
      if (!pause.demanded) pause = { until: 0 };
    },
  };
}

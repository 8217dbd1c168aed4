import { NEVER_ABORTED, sleep } from '../utils/cancel';
import { isWithin } from '../utils/time';

/**
 * Returns `({signal?, onWait?}) => promise`, which resolves when one more request keeps to `calls` in any `periodMs`.
 * Every request counts, since on a phone a stalled download looks like one that never arrived.
 */
export function createRateLimit({ calls, periodMs, reason }) {
  // The phone's own clock, which a correction to the app's does not move.
  const now = () => Date.now();
  let recentMs = [];

  function waitMs() {
    recentMs = recentMs.filter(timeMs => isWithin(periodMs, timeMs, now()));
    return recentMs.length < calls ? 0 : recentMs[0] + periodMs - now();
  }

  return async ({ signal = NEVER_ABORTED, onWait }) => {
    while (waitMs() > 0) {
      onWait?.(reason);
      await sleep(waitMs(), signal);
    }
    recentMs.push(now());
    onWait?.(null);
  };
}

import { isWithin, SECOND_MS } from '../utils/time';
import { MANUAL, RETRY } from './refresh';

const LIMIT_MS = 30 * SECOND_MS;

/** The refreshes that the user asks for, of one feed or, with no `feedId`, of all. Each that is refused says why. */
export function createManualRefresh({ connection, refresh, schedule, toast, now }) {
  let turn = null;

  function run(feedId, cause) {
    if (connection.store.getState().network === null) toast.show('This phone has no connection.');
    return feedId ? refresh.run([feedId], cause) : schedule.refreshAll(cause);
  }

  return {
    retry: feedId => run(feedId, RETRY),

    async refresh(feedId) {
      if (turn && isWithin(LIMIT_MS, turn.atMs, now())) {
        const waitSeconds = Math.ceil((turn.atMs + LIMIT_MS - now()) / SECOND_MS);
        toast.show(turn.ended ? `Just refreshed. Try again in ${waitSeconds} s.` : 'Still refreshing.');
        return;
      }
      const taken = { atMs: now(), ended: false };
      turn = taken;
      const outcomes = await run(feedId, MANUAL);
      taken.ended = true;
      if (turn === taken && !outcomes.some(outcome => outcome.replied)) turn = null;
    },
  };
}

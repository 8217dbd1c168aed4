import { isWithin, SECOND_MS } from '../utils/time';
import { gotReply } from './refresh';

const LIMIT_MS = 30 * SECOND_MS;
const EVERY_FEED = 'every feed';

/** The refreshes that the user asks for, of one feed or, with no `feedId`, of all. Each that is refused says why. */
export function createManualRefresh({ connection, refresh, schedule, toast, now }) {
  /** The last turn taken for each feed, and for all. A turn for one feed does not use up another's. */
  const turns = {};

  /** Resolves to the outcomes. */
  async function run(feedId, cause) {
    const outcomes = feedId ? [await refresh.one(feedId, cause)] : await schedule.refreshAll(cause);
    if (!connection.store.getState().connected) toast.show('This phone has no connection.');
    return outcomes;
  }

  return {
    retry: feedId => run(feedId, 'retry'),

    async refresh(feedId) {
      const scope = feedId ?? EVERY_FEED;
      const recent = [turns[scope], turns[EVERY_FEED]].find(
        turn => turn && isWithin(LIMIT_MS, turn.atMs, now()),
      );
      if (recent) {
        const waitSeconds = Math.ceil((recent.atMs + LIMIT_MS - now()) / SECOND_MS);
        toast.show(recent.ended ? `Just refreshed. Try again in ${waitSeconds} s.` : 'Still refreshing.');
        return;
      }
      const turn = { atMs: now(), ended: false };
      turns[scope] = turn;
      const outcomes = await run(feedId, 'manual');
      turn.ended = true;
      if (!outcomes.some(gotReply)) turn.atMs = null;
    },
  };
}

import { FeedError } from '../api/FeedError';
import { sleep, throwIfAborted } from '../utils/cancel';

/** Reading a reply this long and storing it would together hold up a touch, so each gets its own task. */
const MANY_RECORDS = 2000;

export const APP_FAULT = 'Grid Trace hit a fault of its own. The provider is not to blame.';

/** A bug is not an outage: it is logged, never stored, and says whose fault it is. */
export function toFailure(error) {
  if (error instanceof FeedError) return error;
  console.error(error);
  return new FeedError('bug', APP_FAULT);
}

/** Returns `(feed, range, {signal, spot?, onWait?}) => answer` (see cache/answers.js). */
export const createRequest =
  ({ gridFeed, clock, connection }) =>
  async (feed, range, options) => {
    const answer = { range, refusedMs: [], askedAtMs: clock.now(), knownAtMs: clock.now() };

    function onReply({ provider, sent, refusedMs }) {
      answer.refusedMs.push(...refusedMs);
      if (!sent) return;
      answer.knownAtMs = Math.min(answer.knownAtMs, sent.fromMs);
      clock.hear(provider, sent);
    }

    try {
      const records = await feed.fetch(gridFeed, range, { ...options, onReply });
      throwIfAborted(options.signal);
      connection.noteReply();
      if (records.length > MANY_RECORDS) await sleep(0, options.signal);
      return { ...answer, rows: feed.toRows(records) };
    } catch (error) {
      if (error.replied && !options.signal.aborted) connection.noteReply();
      throw error;
    }
  };

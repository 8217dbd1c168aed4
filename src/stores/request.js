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

/** Returns `(feed, range, {signal, spot?, onWait?}) => rows`. Any reply shows that the app is not offline. */
export const createRequest =
  ({ gridFeed, connection }) =>
  async (feed, range, options) => {
    try {
      const records = await feed.fetch(gridFeed, range, options);
      throwIfAborted(options.signal);
      connection.setOffline(false);
      if (records.length > MANY_RECORDS) await sleep(0, options.signal);
      return feed.toRows(records);
    } catch (error) {
      if (error.replied && !options.signal.aborted) connection.setOffline(false);
      throw error;
    }
  };

import { FeedError } from '../api/FeedError';
import { throwIfAborted } from '../utils/cancel';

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
      return feed.toRows(records);
    } catch (error) {
      if (error.replied && !options.signal.aborted) connection.setOffline(false);
      throw error;
    }
  };

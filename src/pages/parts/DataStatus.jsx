import { Notice } from '../../components/Notice';
import { StatusLine } from '../../components/StatusLine';
import { FEED_IDS, FEEDS } from '../../stores/feeds';
import { useCache, useOffline, useRefresh, useToday } from '../../stores/hooks';
import { formatMoment } from '../../utils/formatTime';

/** The time since when all have been fetched, leaving out those that rest and those that say they are failing. */
const lastFetchOfAll = (feedIds, status) =>
  feedIds
    .filter(id => FEEDS[id].restMs === 0 && !status[id].lastError)
    .reduce((firstMs, id) => Math.min(firstMs, status[id].lastSuccessMs ?? Infinity), Infinity);

/** When the feeds were last fetched, as a banner while what is on screen comes from the cache. */
export function DataStatus({ feedIds = FEED_IDS }) {
  const todayMs = useToday();
  const offline = useOffline();
  const opening = useRefresh(state => state.opening);
  const loading = useRefresh(({ feeds }) => feedIds.some(id => feeds[id].loading));
  const fetchedMs = useCache(({ status }) =>
    feedIds.reduce((last, id) => Math.max(last, status[id].lastSuccessMs), 0),
  );
  const allFetchedMs = useCache(({ status }) => lastFetchOfAll(feedIds, status));
  const fetched = fetchedMs > 0 && formatMoment(fetchedMs, todayMs);

  if (offline)
    return (
      <StatusLine icon="cloud-off-outline" message={fetched ? `Showing data from ${fetched}` : 'Offline'} />
    );
  if (opening && fetched) return <StatusLine icon="history" message={`Showing data from ${fetched}`} />;
  if (loading) return <StatusLine message="Refreshing…" />;
  return (
    <StatusLine
      message={
        fetched
          ? `Last fetched ${formatMoment(Math.min(fetchedMs, allFetchedMs), todayMs)}`
          : 'Nothing fetched yet'
      }
    />
  );
}

const STORAGE_PROBLEMS = {
  read: 'Some cached data could not be read from this phone’s storage.',
  write: 'This phone’s storage is full or not responding, so new data will not be kept for offline use.',
};

export function StorageProblem() {
  const problem = useCache(state => state.storageProblem);
  return problem && <Notice icon="harddisk-remove" message={STORAGE_PROBLEMS[problem]} />;
}

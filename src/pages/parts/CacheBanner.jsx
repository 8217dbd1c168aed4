import { Notice } from '../../components/Notice';
import { FEED_IDS } from '../../stores/feeds';
import { useCache, useRefresh, useToday } from '../../stores/hooks';
import { formatMoment } from '../../utils/formatTime';

const STORAGE_PROBLEMS = {
  read: 'Some cached data could not be read from this phone’s storage.',
  write: 'This phone’s storage is full or not responding, so new data will not be kept for offline use.',
};

/** Says when what is on screen comes from the cache, and when the cache itself is failing. */
export function CacheBanner({ feedIds = FEED_IDS }) {
  const todayMs = useToday();
  const offline = useRefresh(state => state.offline);
  const opening = useRefresh(state => state.opening);
  const storageProblem = useCache(state => state.storageProblem);
  const fetchedMs = useCache(({ status }) =>
    feedIds.reduce((last, id) => Math.max(last, status[id].lastSuccessMs), 0),
  );
  return (
    <>
      {(offline || opening) && fetchedMs > 0 && (
        <Notice
          icon={offline ? 'cloud-off-outline' : 'history'}
          message={`Showing data from ${formatMoment(fetchedMs, todayMs)}`}
        />
      )}
      {storageProblem && <Notice icon="harddisk-remove" message={STORAGE_PROBLEMS[storageProblem]} />}
    </>
  );
}

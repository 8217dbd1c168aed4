import { LoadProgress } from '../../components/LoadProgress';
import { Notice } from '../../components/Notice';
import { FEEDS } from '../../stores/feeds';
import { useFeedError, useNewestMs, useOffline, useServices } from '../../stores/hooks';
import { useRangeEnd } from '../../stores/rangeHooks';
import { describeCoverage } from '../../utils/coverage';

/** Time that is not loaded is never called empty. */
export function whyEmpty({ load, unloaded }, nothingUsable = 'No usable readings in this period') {
  if (load.loading) return 'Loading…';
  return unloaded.length > 0 ? 'Not loaded yet' : nothingUsable;
}

/** Says what a range's figures cover, and why. Nothing when they cover it all. Slots after `dueMs` are no gap. */
export function Coverage({ feedId, range, name, noun, summary, unloaded, load, dueMs }) {
  const { manual } = useServices();
  const offline = useOffline();
  const feedError = useFeedError(feedId);
  const { stepMs, spot } = FEEDS[feedId];
  const nowMs = useRangeEnd(feedId);
  const newestMs = useNewestMs(feedId);
  const count = summary?.count ?? 0;
  const { loaded, loadedShare, gaps } = describeCoverage(
    { range, name, noun, stepMs },
    { count, unloaded, nowMs, dueMs: dueMs ?? Math.max(nowMs - stepMs, spot ? 0 : newestMs) },
  );
  const retry = () => manual.retry(feedId);

  function progress() {
    if (load.loading) {
      const message = load.waiting ?? (count > 0 ? `Loading: ${loaded}` : 'Loading…');
      return loaded && <LoadProgress message={message} percent={Math.floor(100 * loadedShare)} />;
    }
    if (loaded) {
      return (
        <Notice
          icon="progress-download"
          message={
            count > 0
              ? `Partly loaded: ${loaded}. The figures cover only that part.`
              : 'This range is not loaded.'
          }
          detail={offline ? 'You are offline.' : load.error}
          onRetry={retry}
        />
      );
    }
    // The banner or the feed's own notice has said the rest.
    const isNews = load.error && !offline && load.error !== feedError;
    return isNews && <Notice message="Not refreshed" detail={load.error} onRetry={retry} />;
  }

  return (
    <>
      {progress()}
      {gaps && <Notice message={gaps} />}
    </>
  );
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useClock, useFeedError, useNewestMs, useOffline, useServices } from '../../stores/hooks';
import { DataStatus, StorageProblem } from './DataStatus';

/** A Screen's props for a page about one feed. They are fixed, so that React skips the header each time history lands. */
export function useFeedFrame(feedId, title) {
  const navigation = useNavigation();
  const { manual } = useServices();
  return useMemo(() => {
    const onRefresh = () => manual.refresh(feedId);
    return {
      title,
      onBack: () => navigation.goBack(),
      onRefresh,
      action: <IconButton label="Refresh" icon="refresh" onPress={onRefresh} />,
      status: <DataStatus feedIds={[feedId]} />,
    };
  }, [feedId, title, manual, navigation]);
}

/** Brings the feed up to date when its page comes into view, and says what keeps it from being so, with Retry. */
export const FeedState = memo(function FeedState({ feedId }) {
  const { manual, schedule } = useServices();
  const error = useFeedError(feedId);
  const offline = useOffline();
  const isEmpty = useNewestMs(feedId) === null;
  const foreground = useClock(state => state.foreground);
  useFocusEffect(
    useCallback(() => {
      if (foreground) schedule.catchUp(feedId);
    }, [schedule, feedId, foreground]),
  );
  const retry = () => manual.retry(feedId);
  return (
    <>
      <StorageProblem />
      {error && <Notice icon="alert-circle-outline" message="Unavailable" detail={error} onRetry={retry} />}
      {offline && isEmpty && (
        <Notice icon="cloud-off-outline" message="You are offline. Connect to load this." onRetry={retry} />
      )}
    </>
  );
});

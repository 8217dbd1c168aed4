import { Text } from '../../components/Text';
import { FEEDS } from '../../stores/feeds';
import { useFeed, useSettings } from '../../stores/hooks';
import { TOP_UP_SETTING_MINUTES } from '../../stores/schedule';
import { describeAutoRefresh, staleReason } from '../../utils/freshness';

/** Why the newest reading is stale. On a screen that is `watched`, it also says at once if it will not keep up. */
export function FreshnessNote({ watched = false }) {
  const feed = useFeed('frequency');
  const refreshMinutes = useSettings(state => state.refreshMinutes);
  const toppedUp = refreshMinutes === TOP_UP_SETTING_MINUTES;
  if (feed.stale)
    return <Text variant="note">{staleReason(FEEDS.frequency, { ...feed, refreshMinutes, toppedUp })}</Text>;
  if (!watched || toppedUp) return null;
  return (
    <Text variant="note">
      {describeAutoRefresh(refreshMinutes)}, so this will not follow each new reading. Refresh, or choose{' '}
      {TOP_UP_SETTING_MINUTES} min in Settings.
    </Text>
  );
}

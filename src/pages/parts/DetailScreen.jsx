import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { IconButton } from '../../components/Button';
import { Panel } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../stores/hooks';
import { TILES } from '../tiles';
import { CacheBanner } from './CacheBanner';
import { useHeadline } from './useHeadline';

const Newest = memo(function Newest({ feedId, children }) {
  const { refresh } = useServices();
  const { view, latest, error, offline } = useHeadline(feedId);
  return (
    <>
      {error && (
        <Notice
          icon="alert-circle-outline"
          message="Unavailable"
          detail={error}
          onRetry={() => refresh.one(feedId)}
        />
      )}
      {offline && !latest && (
        <Notice
          icon="cloud-off-outline"
          message="You are offline. Connect to load this."
          onRetry={refresh.everything}
        />
      )}
      <Panel testID="newest">
        {view}
        {children}
      </Panel>
    </>
  );
});

/** What every detail shares: the newest value with `aside` under it, the feed's state, and refreshing. */
export function DetailScreen({ feedId, aside, refetchHistory, children }) {
  const navigation = useNavigation();
  const { refresh, refreshManually } = useServices();
  const onRefresh = () => refreshManually(() => Promise.all([refresh.one(feedId), refetchHistory?.()]));
  return (
    <Screen
      title={TILES[feedId].title}
      onBack={() => navigation.goBack()}
      onRefresh={onRefresh}
      action={<IconButton label="Refresh" icon="refresh" onPress={onRefresh} />}
    >
      <CacheBanner feedIds={[feedId]} />
      <Newest feedId={feedId}>{aside}</Newest>
      {children}
    </Screen>
  );
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Later } from '../../components/Later';
import { Panel } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../components/theme';
import { useClock, useServices } from '../../stores/hooks';
import { TILES } from '../tiles';
import { DataStatus, StorageProblem } from './DataStatus';
import { useHeadline } from './useHeadline';

const Newest = memo(function Newest({ feedId, children }) {
  const { manual, schedule } = useServices();
  const { headline, latest, error, offline } = useHeadline(feedId);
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
      {offline && !latest && (
        <Notice icon="cloud-off-outline" message="You are offline. Connect to load this." onRetry={retry} />
      )}
      <Panel testID="newest" style={styles.newest}>
        <Headline headline={headline} variant={TILES[feedId].live ? 'hero' : 'figure'} />
        {children}
      </Panel>
    </>
  );
});

/** What every detail shares: the newest value with `aside` under it, the feed's state, and refreshing. */
export function DetailScreen({ feedId, aside, children }) {
  const navigation = useNavigation();
  const { manual } = useServices();
  // Fixed, so that React skips the header each time history lands.
  const frame = useMemo(() => {
    const onRefresh = () => manual.refresh(feedId);
    return {
      title: TILES[feedId].title,
      onBack: () => navigation.goBack(),
      onRefresh,
      action: <IconButton label="Refresh" icon="refresh" onPress={onRefresh} />,
      status: <DataStatus feedIds={[feedId]} />,
    };
  }, [feedId, manual, navigation]);
  return (
    <Screen {...frame}>
      <Newest feedId={feedId}>{aside}</Newest>
      <Later>{children}</Later>
    </Screen>
  );
}

const styles = StyleSheet.create({ newest: { gap: 2, paddingVertical: SPACE.s } });

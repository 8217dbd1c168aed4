import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Row } from '../components/layout';
import { EmptyState } from '../components/Notice';
import { Screen } from '../components/Screen';
import { FEED_IDS } from '../stores/feeds';
import { useCache, useOffline, useRefresh, useServices, useSettings } from '../stores/hooks';
import { DataStatus, StorageProblem } from './parts/DataStatus';
import { FeedTile } from './parts/FeedTile';
import { SaveSnapshot } from './parts/SaveSnapshot';

export function Dashboard({ navigation }) {
  const { manual, schedule } = useServices();
  const tiles = useSettings(state => state.tiles).filter(tile => tile.visible);
  const hasData = useCache(state => FEED_IDS.some(id => state.status[id].latest !== null));
  const offline = useOffline();
  const loading = useRefresh(state => FEED_IDS.some(id => state.feeds[id].loading));
  const onRefresh = () => manual.refresh();

  useFocusEffect(useCallback(() => schedule.refillIfCleared(), [schedule]));

  if (offline && !hasData) {
    return (
      <Screen title="Britain’s grid" onRefresh={() => manual.retry()}>
        <EmptyState icon="cloud-off-outline" message="No data yet. Connect to load the grid">
          <Button primary label="Retry" busy={loading} onPress={() => manual.retry()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Britain’s grid" status={<DataStatus />} onRefresh={onRefresh}>
      <Row>
        <Button testID="refresh" label="Refresh" icon="refresh" style={styles.button} onPress={onRefresh} />
        <SaveSnapshot style={styles.button} />
      </Row>
      <StorageProblem />
      {tiles.map(({ tileId }) => (
        <FeedTile key={tileId} feedId={tileId} />
      ))}
      {tiles.length === 0 && (
        <EmptyState icon="eye-off-outline" message="Every tile is hidden. Choose which to show in Settings.">
          <Button primary label="Open Settings" onPress={() => navigation.navigate('settings')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

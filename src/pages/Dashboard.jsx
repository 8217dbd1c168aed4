import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, IconButton } from '../components/Button';
import { EmptyState } from '../components/Notice';
import { Screen } from '../components/Screen';
import { FEED_IDS } from '../stores/feeds';
import { useCache, useOffline, useRefresh, useServices, useSettings } from '../stores/hooks';
import { FrequencyTile } from './frequency/FrequencyTile';
import { DataStatus, StorageProblem } from './parts/DataStatus';
import { MixTile, PlainTile } from './parts/PlainTiles';
import { SaveSnapshot } from './parts/SaveSnapshot';

const TILES_WITH_PICTURES = { frequency: FrequencyTile, generation: MixTile };

function NothingYet() {
  const { manual } = useServices();
  const loading = useRefresh(({ feeds }) => FEED_IDS.some(id => feeds[id].loading));
  return (
    <EmptyState icon="cloud-off-outline" message="No data yet. Connect to load the grid">
      <Button primary label="Retry" busy={loading} onPress={() => manual.retry()} />
    </EmptyState>
  );
}

function Tiles({ onOpenSettings }) {
  const tiles = useSettings(state => state.tiles).filter(tile => tile.visible);
  if (tiles.length === 0) {
    return (
      <EmptyState icon="eye-off-outline" message="Every tile is hidden. Choose which to show in Settings.">
        <Button primary label="Open Settings" onPress={onOpenSettings} />
      </EmptyState>
    );
  }
  return tiles.map(({ tileId }) => {
    const Tile = TILES_WITH_PICTURES[tileId] ?? PlainTile;
    return <Tile key={tileId} feedId={tileId} />;
  });
}

export function Dashboard({ navigation }) {
  const { manual, schedule } = useServices();
  const hasData = useCache(state => FEED_IDS.some(id => state.status[id].latest !== null));
  const offline = useOffline();
  const onRefresh = () => manual.refresh();

  useFocusEffect(useCallback(() => schedule.refillIfCleared(), [schedule]));

  const actions = (
    <>
      <IconButton captioned testID="refresh" label="Refresh" icon="refresh" onPress={onRefresh} />
      <SaveSnapshot />
    </>
  );
  return (
    <Screen dense title="Britain’s grid" action={actions} status={<DataStatus />} onRefresh={onRefresh}>
      <StorageProblem />
      {offline && !hasData ? (
        <NothingYet />
      ) : (
        <Tiles onOpenSettings={() => navigation.navigate('settings')} />
      )}
    </Screen>
  );
}

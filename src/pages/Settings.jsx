import { memo, useMemo } from 'react';
import { Button } from '../components/Button';
import { Choice } from '../components/Choice';
import { Panel } from '../components/layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { TileOrder } from '../components/TileOrder';
import { useServices, useSettings } from '../stores/hooks';
import { REFRESH_MINUTES } from '../stores/settings';
import { storageFailure } from '../stores/toast';
import { DEMAND_UNITS } from '../utils/units';
import { About } from './parts/About';
import { SavedProblem } from './parts/SavedProblem';
import { TILES } from './tiles';

const UNIT_OPTIONS = Object.keys(DEMAND_UNITS).map(unit => ({ value: unit, label: unit }));
const REFRESH_OPTIONS = REFRESH_MINUTES.map(value => ({
  value,
  label: value === 0 ? 'Off' : `${value} min`,
}));

const Tiles = memo(function Tiles() {
  const { settings } = useServices();
  const tiles = useSettings(state => state.tiles);
  const titled = useMemo(() => tiles.map(tile => ({ ...tile, title: TILES[tile.tileId].title })), [tiles]);
  return (
    <Panel title="Dashboard tiles">
      <TileOrder tiles={titled} onMove={settings.moveTile} onShow={settings.showTile} />
    </Panel>
  );
});

function ClearCache() {
  const { clearCache, toast } = useServices();
  const clear = () =>
    clearCache().then(
      () => toast.show('Cached data cleared'),
      () => toast.show(storageFailure('Cached data not removed')),
    );
  return (
    <Panel title="Storage">
      <Text variant="small" tone="muted">
        Removes downloaded readings. Your snapshots and settings stay.
      </Text>
      <Button label="Clear cached data" onPress={clear} />
    </Panel>
  );
}

export function Settings() {
  const { settings } = useServices();
  const demandUnit = useSettings(state => state.demandUnit);
  const refreshMinutes = useSettings(state => state.refreshMinutes);
  const problem = useSettings(state => state.problem);
  return (
    <Screen title="Settings">
      <SavedProblem what="settings" problem={problem} />
      <Tiles />
      <Panel title="Demand unit">
        <Choice
          label="Demand unit"
          options={UNIT_OPTIONS}
          value={demandUnit}
          onChange={unit => settings.change({ demandUnit: unit })}
        />
      </Panel>
      <Panel title="Auto-refresh">
        <Choice
          label="Auto-refresh"
          options={REFRESH_OPTIONS}
          value={refreshMinutes}
          onChange={minutes => settings.change({ refreshMinutes: minutes })}
        />
        <Text variant="small" tone="muted">
          Runs only while the app is open. On 5 min, frequency is also fetched as each batch of readings is
          published, about every 2 minutes.
        </Text>
      </Panel>
      <ClearCache />
      <About />
    </Screen>
  );
}

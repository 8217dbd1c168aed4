import { StyleSheet } from 'react-native';
import { Qualifiers } from '../components/Headline';
import { Panel, TableRow } from '../components/layout';
import { MixTable } from '../components/MixTable';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useTextScale } from '../components/theme';
import { valueIn } from '../stores/conditions';
import { FEED_IDS, FEEDS } from '../stores/feeds';
import { useSnapshots, useToday } from '../stores/hooks';
import { NO_VALUE } from '../utils/formatNumber';
import { formatDateTime } from '../utils/formatTime';
import { parseInstant } from '../utils/isoTime';
import { formatAsOf } from '../utils/metricWords';
import { SavedValue } from './parts/MetricValue';

/** Past this text size a name no longer fits half the row, so its value goes under it. */
const STACKING_SCALE = 1.15;

function Contents({ snapshot }) {
  const savedMs = parseInstant(snapshot.createdAt);
  const todayMs = useToday();
  // The low-carbon share is worked out from the mix, so they have one time.
  const share = valueIn(FEEDS.generation, snapshot);
  const stacked = useTextScale() > STACKING_SCALE;
  return (
    <>
      {snapshot.label !== null && <Text variant="stat">{snapshot.label}</Text>}
      <Panel title={`Saved ${formatDateTime(savedMs)}`}>
        {FEED_IDS.map(id => (
          <TableRow key={id} testID={`saved-${id}`}>
            <Text variant="cell" style={stacked ? styles.wholeRow : styles.name}>
              {FEEDS[id].metric.name}
            </Text>
            <SavedValue feedId={id} snapshot={snapshot} />
          </TableRow>
        ))}
      </Panel>
      <Panel title="Generation mix" testID="saved-mix">
        {share && (
          <Qualifiers headline={{ ...share, note: formatAsOf(FEEDS.generation, share.timeMs, todayMs) }} />
        )}
        {snapshot.mix ? <MixTable mix={snapshot.mix} /> : <Text tone="muted">{NO_VALUE}</Text>}
      </Panel>
    </>
  );
}

export function SnapshotDetail({ navigation, route }) {
  const snapshot = useSnapshots(state => state.items.find(item => item.id === route.params.id));
  return (
    <Screen title="Snapshot" onBack={() => navigation.goBack()}>
      {snapshot ? (
        <Contents snapshot={snapshot} />
      ) : (
        <Text tone="muted">This snapshot has been deleted.</Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, alignSelf: 'flex-start' }, wholeRow: { width: '100%' } });

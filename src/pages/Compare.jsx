import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../components/Button';
import { Choice } from '../components/Choice';
import { EmptyState } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SnapshotRow } from '../components/SnapshotRow';
import { SPACE } from '../components/theme';
import { FEED_IDS } from '../stores/feeds';
import { useServices, useSnapshots } from '../stores/hooks';
import { DAY_MS } from '../utils/time';
import { ColumnHeads, EarlierComparison, SavedComparison } from './parts/Comparison';
import { DataStatus, StorageProblem } from './parts/DataStatus';
import { NO_SNAPSHOTS } from './Snapshots';

const OPTIONS = [
  { value: 'day', label: '24 h ago', agoMs: DAY_MS },
  { value: 'week', label: '7 d ago', agoMs: 7 * DAY_MS },
  { value: 'snapshot', label: 'Snapshot' },
];

function ChosenSnapshot({ snapshot, hasAny, onPick }) {
  if (!hasAny) return <EmptyState icon="bookmark-outline" message={NO_SNAPSHOTS} />;
  if (!snapshot) {
    return (
      <EmptyState icon="bookmark-off-outline" message="The snapshot you chose has been deleted.">
        <Button primary label="Pick a snapshot" onPress={onPick} />
      </EmptyState>
    );
  }
  return (
    <SnapshotRow
      testID="pick-snapshot"
      snapshot={snapshot}
      icon="chevron-down"
      accessibilityHint="Picks another snapshot"
      onPress={onPick}
    />
  );
}

export function Compare({ navigation, route }) {
  const { manual, schedule } = useServices();
  const [choice, setChoice] = useState(OPTIONS[0].value);
  const { label, agoMs } = OPTIONS.find(option => option.value === choice);
  const items = useSnapshots(state => state.items);
  const chosenId = route.params?.snapshotId ?? items[0]?.id;
  const snapshot = items.find(item => item.id === chosenId);
  const onRefresh = () => manual.refresh();

  useFocusEffect(useCallback(() => schedule.refillIfCleared(), [schedule]));
  // Once shown, a snapshot stays the choice, so that no other takes its place unasked.
  useEffect(() => {
    if (!agoMs && chosenId) navigation.setParams({ snapshotId: chosenId });
  }, [agoMs, chosenId, navigation]);

  const rows = FEED_IDS.map(id =>
    agoMs ? (
      <EarlierComparison key={id} feedId={id} agoMs={agoMs} />
    ) : (
      <SavedComparison key={id} feedId={id} snapshot={snapshot} />
    ),
  );
  const canCompare = Boolean(agoMs || snapshot);
  return (
    <Screen
      title="Compare"
      action={<IconButton label="Refresh" icon="refresh" onPress={onRefresh} />}
      status={<DataStatus />}
      stickyIndex={1}
      onRefresh={onRefresh}
    >
      <View style={styles.choices}>
        <StorageProblem />
        <Choice label="Compare now with" options={OPTIONS} value={choice} onChange={setChoice} />
        {!agoMs && (
          <ChosenSnapshot
            snapshot={snapshot}
            hasAny={items.length > 0}
            onPick={() => navigation.navigate('pickSnapshot', { chosenId })}
          />
        )}
      </View>
      <View>{canCompare && <ColumnHeads thenName={label} />}</View>
      {canCompare && rows}
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.s } });

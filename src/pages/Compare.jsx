import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Choice } from '../components/Choice';
import { EmptyState, Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SnapshotRow } from '../components/SnapshotRow';
import { useRefresh, useSnapshots } from '../stores/hooks';
import { useEarlierConditions } from '../stores/moment';
import { METRICS } from '../utils/conditions';
import { parseInstant } from '../utils/isoTime';
import { DAY_MS } from '../utils/time';
import { CacheBanner } from './parts/CacheBanner';
import { Comparison } from './parts/Comparison';
import { NO_SNAPSHOTS } from './Snapshots';

const OPTIONS = [
  { value: 'day', label: '24 h ago', agoMs: DAY_MS },
  { value: 'week', label: '7 d ago', agoMs: 7 * DAY_MS },
  { value: 'snapshot', label: 'Snapshot' },
];

function WithEarlier({ label, agoMs }) {
  const { timeMs, conditions, loading, error, retry } = useEarlierConditions(agoMs, useIsFocused());
  const offline = useRefresh(state => state.offline);
  const incomplete = METRICS.some(({ field }) => conditions[field] === null);
  return (
    <>
      {incomplete && loading && <Notice icon="progress-download" message="Loading earlier readings…" />}
      {incomplete && !loading && (offline || error) && (
        <Notice
          message="Some earlier readings are not loaded."
          detail={offline ? 'You are offline.' : error}
          onRetry={retry}
        />
      )}
      <Comparison then={conditions} thenName={label} thenMs={timeMs} />
    </>
  );
}

function WithSnapshot({ snapshotId, onPick }) {
  const snapshot = useSnapshots(({ items }) => items.find(item => item.id === snapshotId) ?? items[0]);
  if (!snapshot) return <EmptyState icon="bookmark-outline" message={NO_SNAPSHOTS} />;
  return (
    <>
      <SnapshotRow
        testID="pick-snapshot"
        snapshot={snapshot}
        icon="chevron-down"
        accessibilityHint="Picks another snapshot"
        onPress={onPick}
      />
      <Comparison then={snapshot} thenName="Snapshot" thenMs={parseInstant(snapshot.createdAt)} />
    </>
  );
}

export function Compare({ navigation, route }) {
  const [choice, setChoice] = useState(OPTIONS[0].value);
  const { label, agoMs } = OPTIONS.find(option => option.value === choice);
  return (
    <Screen title="Compare">
      <Choice label="Compare now with" options={OPTIONS} value={choice} onChange={setChoice} />
      <CacheBanner />
      {agoMs ? (
        <WithEarlier label={label} agoMs={agoMs} />
      ) : (
        <WithSnapshot
          snapshotId={route.params?.snapshotId}
          onPick={() => navigation.navigate('pickSnapshot')}
        />
      )}
    </Screen>
  );
}

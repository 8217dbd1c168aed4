import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { Qualifiers } from '../../components/Headline';
import { Text } from '../../components/Text';
import { valueIn } from '../../stores/conditions';
import { FEEDS } from '../../stores/feeds';
import { useSettings, useToday } from '../../stores/hooks';
import { NO_VALUE } from '../../utils/formatNumber';
import { formatAsOf, present } from '../../utils/metricWords';

/** A value (stores/conditions.js) with its own time, or a dash with the `reason` for having none. */
export function MetricValue({ feedId, value, stale = false, reason }) {
  const demandUnit = useSettings(state => state.demandUnit);
  const todayMs = useToday();
  const feed = FEEDS[feedId];
  const note = value ? formatAsOf(feed, value.timeMs, todayMs) : reason;
  return (
    <View style={styles.value}>
      {value ? (
        <Figure variant="stat" {...present(feed, value.stored, demandUnit)} muted={stale} />
      ) : (
        <Text variant="stat" tone="muted" aria-label="No value">
          {NO_VALUE}
        </Text>
      )}
      {note && <Qualifiers headline={{ note, estimated: value?.estimated, stale: value && stale }} />}
    </View>
  );
}

/** A snapshot's value, marked if it was already stale when saved. */
export function SavedValue({ feedId, snapshot, reason }) {
  const value = valueIn(FEEDS[feedId], snapshot);
  return <MetricValue feedId={feedId} value={value} stale={value?.stale} reason={reason} />;
}

const styles = StyleSheet.create({ value: { flex: 1 } });

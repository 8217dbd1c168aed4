import { StyleSheet, View } from 'react-native';
import { Chip, StaleChip } from '../../components/Chip';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatAsOf, present, savedValue } from '../../stores/conditions';
import { FEEDS } from '../../stores/feeds';
import { useSettings, useToday } from '../../stores/hooks';
import { NO_VALUE } from '../../utils/formatNumber';
import { isStale } from '../../utils/freshness';
import { parseInstant } from '../../utils/isoTime';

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
      <Row>
        {note && (
          <Text variant="note" tone="muted">
            {note}
          </Text>
        )}
        {value && stale && <StaleChip />}
        {value?.estimated && <Chip label="estimated" />}
      </Row>
    </View>
  );
}

/** A snapshot's value, marked if it was already stale when saved. */
export function SavedValue({ feedId, snapshot, reason }) {
  const value = savedValue(FEEDS[feedId], snapshot);
  const stale = value !== null && isStale(FEEDS[feedId], value.timeMs, parseInstant(snapshot.createdAt));
  return <MetricValue feedId={feedId} value={value} stale={stale} reason={reason} />;
}

const styles = StyleSheet.create({ value: { flex: 1 } });

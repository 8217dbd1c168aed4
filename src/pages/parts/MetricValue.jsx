import { StyleSheet, View } from 'react-native';
import { Chip, StaleChip } from '../../components/Chip';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { SPACE } from '../../components/theme';
import { formatAsOf } from '../../utils/conditions';
import { NO_VALUE } from '../../utils/formatNumber';
import { isStale } from '../../utils/freshness';
import { formatFigure } from '../../utils/units';

/** One `readMetric` result with its own time, marked if it was already stale at `atMs`. */
export function MetricValue({ metric, value, atMs, todayMs, ...props }) {
  const stale = value !== null && isStale(metric.feedId, value.timeMs, atMs);
  return (
    <View style={styles.value} {...props}>
      {value === null ? (
        <Text variant="stat" tone="muted" aria-label="No value">
          {NO_VALUE}
        </Text>
      ) : (
        <>
          <Figure
            variant="stat"
            figure={formatFigure(value.stored, value.unit)}
            unit={value.unit.symbol}
            muted={stale}
          />
          <Text variant="axis" tone="muted">
            {formatAsOf(metric.feedId, value.timeMs, todayMs)}
          </Text>
          {stale && <StaleChip />}
          {value.estimated && <Chip label="estimated" />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs } });

import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../components/theme';
import { useNow, useSettings, useToday } from '../../stores/hooks';
import { useCurrentConditions } from '../../stores/moment';
import { changeBetween, METRICS, readMetric } from '../../utils/conditions';
import { formatDateTime } from '../../utils/formatTime';
import { SECOND_MS } from '../../utils/time';
import { MetricValue } from './MetricValue';

const ARROWS = { '-1': 'arrow-down', 0: 'equal', 1: 'arrow-up' };
const TONES = { better: 'normal', worse: 'abnormal' };

function Change({ sign, text, verdict, testID }) {
  const tone = TONES[verdict] ?? 'ink';
  return (
    <Row testID={testID} style={styles.change}>
      <Icon name={ARROWS[sign]} size={16} tone={tone} />
      <Text variant="chip" tone={tone} style={styles.shrink}>
        {verdict ? `${text}, ${verdict}` : text}
      </Text>
    </Row>
  );
}

function CurrentValue(props) {
  const nowMs = useNow(SECOND_MS);
  return <MetricValue {...props} atMs={nowMs} todayMs={nowMs} />;
}

/** `then` is the conditions at `thenMs`, set beside the current ones. */
export function Comparison({ then, thenName, thenMs }) {
  const current = useCurrentConditions();
  const demandUnit = useSettings(state => state.demandUnit);
  const todayMs = useToday();
  return (
    <>
      <View style={[styles.columns, styles.heads]}>
        <View style={styles.column}>
          <Text variant="strong">{thenName}</Text>
          <Text variant="axis" tone="muted">
            {formatDateTime(thenMs)}
          </Text>
        </View>
        <Text variant="strong" style={styles.column}>
          Now
        </Text>
      </View>
      {METRICS.map(metric => {
        const [before, after] = [then, current].map(conditions => readMetric(conditions, metric, demandUnit));
        const change = changeBetween(metric, before, after);
        return (
          <Panel key={metric.field} testID={`compare-${metric.feedId}`} accessible>
            <Row spread>
              <Text variant="label" tone="muted">
                {metric.name}
              </Text>
              {change && <Change {...change} testID={`delta-${metric.feedId}`} />}
            </Row>
            <View style={styles.columns}>
              <MetricValue metric={metric} value={before} atMs={thenMs} todayMs={todayMs} />
              <CurrentValue metric={metric} value={after} />
            </View>
          </Panel>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.s },
  heads: { paddingHorizontal: SPACE.m + 1 },
  column: { flex: 1 },
  change: { columnGap: SPACE.xs, flexWrap: 'nowrap' },
  shrink: { flexShrink: 1 },
});

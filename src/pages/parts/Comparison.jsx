import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SPACE, themedStyles } from '../../components/theme';
import { comparableValue, valueIn } from '../../stores/conditions';
import { FEEDS } from '../../stores/feeds';
import { useFeed, useOffline, useServices, useSettings } from '../../stores/hooks';
import { useEarlierRow } from '../../stores/moment';
import { changeBetween } from '../../utils/metricWords';
import { MetricValue, SavedValue } from './MetricValue';
import { whyNothing } from './useHeadline';

const ARROWS = { '-1': 'arrow-down', 0: 'equal', 1: 'arrow-up' };
const TONES = { better: 'normal', worse: 'abnormal' };

function Change({ sign, text, verdict, testID }) {
  const styles = useStyles();
  const tone = TONES[verdict] ?? 'ink';
  return (
    <Row testID={testID} style={styles.change}>
      <Icon name={ARROWS[sign]} size={16} tone={tone} />
      <Text variant="badge" tone={tone} style={styles.shrink}>
        {verdict ? `${text}, ${verdict}` : text}
      </Text>
    </Row>
  );
}

export function ColumnHeads({ thenName }) {
  const styles = useStyles();
  return (
    <View testID="column-heads" style={[styles.columns, styles.heads]}>
      {[thenName, 'Now'].map(name => (
        <Text key={name} variant="total" style={styles.column}>
          {name}
        </Text>
      ))}
    </View>
  );
}

/** The value `then`, which `children` show, beside the current one. `thenError` is why it could not be fetched. */
function ComparisonRow({ feedId, then, thenError, children }) {
  const styles = useStyles();
  const { manual } = useServices();
  const demandUnit = useSettings(state => state.demandUnit);
  const state = useFeed(feedId);
  const { latest, stale, error } = state;
  const feed = FEEDS[feedId];
  const now = comparableValue(feed, latest);
  const change = changeBetween(feed, then, now, { demandUnit, stale });
  return (
    <Panel testID={`compare-${feedId}`}>
      <View accessible style={styles.figures}>
        <Row spread>
          <Text variant="label" tone="muted">
            {feed.metric.name}
          </Text>
          {change && <Change {...change} testID={`delta-${feedId}`} />}
        </Row>
        <View style={styles.columns}>
          {children}
          <MetricValue
            feedId={feedId}
            value={now}
            stale={stale}
            reason={latest ? feed.shortfall(latest.values) : whyNothing(state)}
          />
        </View>
      </View>
      {(error || thenError) && (
        <Notice
          icon="alert-circle-outline"
          message={error ? 'Unavailable' : 'The earlier reading is not loaded.'}
          detail={error ?? thenError}
          onRetry={() => manual.retry(feedId)}
        />
      )}
    </Panel>
  );
}

export function SavedComparison({ feedId, snapshot }) {
  return (
    <ComparisonRow feedId={feedId} then={valueIn(FEEDS[feedId], snapshot)}>
      <SavedValue feedId={feedId} snapshot={snapshot} reason="Not in this snapshot" />
    </ComparisonRow>
  );
}

export function EarlierComparison({ feedId, agoMs }) {
  const offline = useOffline();
  const { row, load, isLoaded } = useEarlierRow(feedId, agoMs, useIsFocused());
  const then = comparableValue(FEEDS[feedId], row);

  function reason() {
    if (row) return FEEDS[feedId].shortfall(row.values);
    if (load.loading) return load.waiting ?? 'Loading…';
    if (isLoaded) return 'No reading at that time';
    return offline ? 'Not loaded: you are offline' : 'Not loaded';
  }

  return (
    <ComparisonRow feedId={feedId} then={then} thenError={!then && !offline && load.error}>
      <MetricValue feedId={feedId} value={then} reason={reason()} />
    </ComparisonRow>
  );
}

const useStyles = themedStyles(colors => ({
  figures: { gap: SPACE.xs },
  columns: { flexDirection: 'row', gap: SPACE.s },
  heads: { paddingHorizontal: SPACE.m + 1, paddingVertical: SPACE.xs, backgroundColor: colors.paper },
  column: { flex: 1 },
  change: { columnGap: SPACE.xs, flexWrap: 'nowrap' },
  shrink: { flexShrink: 1 },
}));

import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Panel, Row, TableRow } from '../components/layout';
import { EmptyState } from '../components/Notice';
import { Text } from '../components/Text';
import { useFeed } from '../stores/hooks';
import { isStale } from '../utils/freshness';
import { describeFlow, flowDirection, linksByMagnitude, netImportMW } from '../utils/links';
import { DetailScreen } from './parts/DetailScreen';

function FlowRow({ name, detail, flowMW, tone, testID }) {
  return (
    <TableRow testID={testID}>
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {name}
        </Text>
        {detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Row>
        <Icon name={flowDirection(flowMW).icon} tone="muted" />
        <Text tone={tone}>{describeFlow(flowMW)}</Text>
      </Row>
    </TableRow>
  );
}

export function InterconnectorsDetail() {
  const { latest, muted, error, lastSuccessMs } = useFeed('interconnectors');
  const tone = muted ? 'muted' : 'ink';
  const answeredEmpty =
    lastSuccessMs !== null && !error && (!latest || isStale('interconnectors', latest.timeMs, lastSuccessMs));
  return (
    <DetailScreen feedId="interconnectors">
      {answeredEmpty && (
        <EmptyState icon="swap-horizontal" message="No interconnector data for this period" />
      )}
      {latest && (
        <Panel title="Flow on each link">
          {linksByMagnitude(latest.values).map(({ key, country, linkName, flowMW }) => (
            <FlowRow
              key={key}
              testID="link"
              name={country ?? linkName}
              detail={country && linkName}
              flowMW={flowMW}
              tone={tone}
            />
          ))}
          <FlowRow testID="net-flow" name="Net" flowMW={netImportMW(latest.values)} tone={tone} />
        </Panel>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });

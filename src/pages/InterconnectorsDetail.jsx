import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Panel, Row, TableRow } from '../components/layout';
import { EmptyState } from '../components/Notice';
import { Text, useTypeStyle } from '../components/Text';
import { SPACE, useColors } from '../components/theme';
import { useFeed } from '../stores/hooks';
import {
  describeFlow,
  describeLinkCount,
  describeNet,
  flowDirection,
  linksByMagnitude,
  netImportMW,
} from '../utils/links';
import { DetailScreen } from './parts/DetailScreen';

/** "Export 1,000 MW" in ems, so that the arrows before it line up. */
const FLOW_EMS = 8;

function FlowRow({ name, detail, flowMW, words = describeFlow(flowMW), tone, variant = 'cell', ...props }) {
  const minWidth = FLOW_EMS * useTypeStyle(variant).fontSize;
  return (
    <TableRow {...props}>
      <View style={styles.words}>
        <Text variant={variant} tone={tone}>
          {name}
        </Text>
        {detail && (
          <Text variant="note" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Row style={styles.flow}>
        <Icon name={flowDirection(flowMW).icon} tone="muted" />
        <Text variant={variant} tone={flowMW === null ? 'muted' : tone} style={{ minWidth }}>
          {words}
        </Text>
      </Row>
    </TableRow>
  );
}

function Flows({ flows, tone }) {
  const { ink } = useColors();
  const shortfall = describeLinkCount(flows);
  const netMW = netImportMW(flows);
  return (
    <Panel title="Flow on each link">
      {linksByMagnitude(flows).map(({ key, country, linkName, flowMW }) => (
        <FlowRow
          key={key}
          testID="link"
          name={country ?? linkName}
          detail={country && linkName}
          flowMW={flowMW}
          tone={tone}
        />
      ))}
      <FlowRow
        testID="net-flow"
        name="Net total"
        detail={shortfall}
        flowMW={netMW}
        words={describeNet(netMW)}
        tone={shortfall ? 'muted' : tone}
        variant="total"
        style={[styles.net, { borderTopColor: ink }]}
      />
    </Panel>
  );
}

export function InterconnectorsDetail() {
  const { latest, muted, error, lastSuccessMs } = useFeed('interconnectors');
  const answeredEmpty = !latest && lastSuccessMs !== null && !error;
  return (
    <DetailScreen feedId="interconnectors">
      {latest && <Flows flows={latest.values} tone={muted ? 'muted' : 'ink'} />}
      {answeredEmpty && (
        <EmptyState icon="swap-horizontal" message="No interconnector data for this period" />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  flow: { marginLeft: 'auto' },
  net: { borderTopWidth: 2, paddingTop: SPACE.m },
});

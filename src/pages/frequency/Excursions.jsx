import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { ExcursionRow } from '../../components/ExcursionRow';
import { Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useToday } from '../../stores/hooks';
import { sortExcursions } from '../../utils/excursions';
import { formatNumber } from '../../utils/formatNumber';
import { useOpenCloseUp } from './excursionHooks';

const SHOWN = 5;
const ORDERS = [
  { value: 'worst', label: 'Worst', spoken: 'Worst first' },
  { value: 'latest', label: 'Latest', spoken: 'Latest first' },
];

/** The excursions `sorted` as the user chooses, with a `heading` that counts them and a `renderRow`. */
export function useExcursionList({ excursions, kindOf, periodId, partial, firstOrder = ORDERS[0].value }) {
  const [order, setOrder] = useState(firstOrder);
  const todayMs = useToday();
  const onOpen = useOpenCloseUp(periodId);
  const sorted = useMemo(() => sortExcursions(excursions, order), [excursions, order]);
  const count = excursions.length;
  const times = `${count === 1 ? 'time' : 'times'} outside Normal`;

  const heading = (
    <Row spread>
      <View testID="excursion-count" accessible style={styles.count}>
        <Text variant="stat">{count === 0 ? 'None' : formatNumber(count)}</Text>
        <Text variant="note" tone="muted">
          {count === 0 ? 'Every reading was Normal' : times}
          {partial && ', in the part loaded'}
        </Text>
      </View>
      {count > 1 && <Choice compact label="Order" options={ORDERS} value={order} onChange={setOrder} />}
    </Row>
  );
  const renderRow = excursion => (
    <ExcursionRow
      key={excursion.firstMs}
      excursion={excursion}
      kind={kindOf(excursion)}
      todayMs={todayMs}
      onOpen={onOpen}
    />
  );
  return { order, sorted, heading, renderRow };
}

/** The first few, and the way to the rest. */
export function Excursions(props) {
  const navigation = useNavigation();
  const { order, sorted, heading, renderRow } = useExcursionList(props);
  return (
    <Panel title="Excursions">
      {heading}
      {sorted.length > 0 && <View>{sorted.slice(0, SHOWN).map(renderRow)}</View>}
      {sorted.length > SHOWN && (
        <Button
          label={`Show all ${formatNumber(sorted.length)}`}
          onPress={() => navigation.navigate('excursions', { periodId: props.periodId, order })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } });

import { useIsFocused } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame, useScreenStyles } from '../components/Screen';
import { SPACE, themedStyles } from '../components/theme';
import { useReadings, useRollingLoad, useRollingRange } from '../stores/rangeHooks';
import { rangeById } from '../utils/ranges';
import { useExcursions } from './frequency/excursionHooks';
import { useExcursionList } from './frequency/Excursions';
import { DataStatus } from './parts/DataStatus';

/** A screen of its own, so that only the rows in view are built: a month can hold thousands. */
export function AllExcursions({ navigation, route }) {
  const styles = useStyles();
  const { content } = useScreenStyles();
  const { bottom } = useSafeAreaInsets();
  const { periodId, order } = route.params;
  const period = rangeById(periodId);
  useRollingLoad('frequency', period.lengthMs, useIsFocused());
  const { summary, unloaded } = useReadings(
    'frequency',
    'milliHz',
    useRollingRange('frequency', period.lengthMs),
  );
  const { excursions } = useExcursions(summary);
  const { sorted, heading, renderRow } = useExcursionList({
    excursions,
    periodId,
    partial: unloaded.length > 0,
    firstOrder: order,
  });
  return (
    <Frame
      title={`Excursions, ${period.label}`}
      status={<DataStatus feedIds={['frequency']} />}
      onBack={() => navigation.goBack()}
    >
      <FlatList
        testID="all-excursions"
        data={sorted}
        windowSize={5}
        maxToRenderPerBatch={5}
        style={styles.list}
        contentContainerStyle={[content, styles.rows, { paddingBottom: SPACE.xl + bottom }]}
        keyExtractor={({ firstMs }) => String(firstMs)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={heading}
        ListHeaderComponentStyle={styles.heading}
      />
    </Frame>
  );
}

const useStyles = themedStyles(colors => ({
  list: { backgroundColor: colors.panel },
  rows: { gap: 0 },
  heading: { paddingBottom: SPACE.m },
}));

import { useIsFocused } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame, usePullToRefresh, useScreenStyles } from '../components/Screen';
import { SPACE, themedStyles } from '../components/theme';
import { useReadings, useRollingLoad, useRollingRange } from '../stores/rangeHooks';
import { rangeById } from '../utils/ranges';
import { useExcursions } from './frequency/excursionHooks';
import { useExcursionList } from './frequency/Excursions';
import { Coverage } from './parts/Coverage';
import { FeedState, useFeedFrame } from './parts/FeedFrame';

/** A screen of its own, so that only the rows in view are built: a month can hold thousands. */
export function AllExcursions({ route }) {
  const styles = useStyles();
  const { content } = useScreenStyles();
  const { bottom } = useSafeAreaInsets();
  const { periodId, order } = route.params;
  const period = rangeById(periodId);
  const { onRefresh, ...frame } = useFeedFrame('frequency', `Excursions, ${period.label}`);
  const refreshControl = usePullToRefresh(onRefresh);
  const load = useRollingLoad('frequency', period.lengthMs, useIsFocused());
  const readings = useReadings('frequency', 'milliHz', useRollingRange('frequency', period.lengthMs));
  const { sorted, heading, renderRow } = useExcursionList({
    ...useExcursions(readings),
    periodId,
    partial: readings.unloaded.length > 0,
    firstOrder: order,
  });
  return (
    <Frame {...frame}>
      <FlatList
        testID="all-excursions"
        data={sorted}
        windowSize={5}
        maxToRenderPerBatch={5}
        style={styles.list}
        contentContainerStyle={[content, styles.rows, { paddingBottom: SPACE.xl + bottom }]}
        refreshControl={refreshControl}
        keyExtractor={({ firstMs }) => String(firstMs)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <FeedState feedId="frequency" />
            <Coverage {...readings} name={period.name} load={load} />
            {readings.summary && heading}
          </>
        }
        ListHeaderComponentStyle={styles.heading}
      />
    </Frame>
  );
}

const useStyles = themedStyles(colors => ({
  list: { backgroundColor: colors.panel },
  rows: { gap: 0 },
  heading: { paddingBottom: SPACE.m, gap: SPACE.s },
}));

import { StyleSheet, View } from 'react-native';
import { formatMoment } from '../utils/formatTime';
import { formatFigure } from '../utils/units';
import { Figure } from './Figure';
import { TableRow } from './layout';
import { Text } from './Text';

/** The low, high and mean of a `summary` (utils/statistics.js), named by `names`; dashes when it is null. */
export function Statistics({ summary, unit, names, todayMs, seconds = false }) {
  const rows = [
    ['stat-min', summary?.min],
    ['stat-max', summary?.max],
    ['stat-mean', summary && { value: summary.mean }],
  ];
  return rows.map(([testID, stat], i) => (
    <TableRow key={testID} testID={testID}>
      <View style={styles.words}>
        <Text>{names[i]}</Text>
        {stat?.timeMs !== undefined && (
          <Text variant="caption" tone="muted">
            {formatMoment(stat.timeMs, todayMs, { seconds })}
          </Text>
        )}
      </View>
      <Figure variant="stat" figure={formatFigure(stat?.value, unit)} unit={unit.symbol} />
    </TableRow>
  ));
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });

import { memo } from 'react';
import { View } from 'react-native';
import { NO_VALUE } from '../utils/formatNumber';
import { formatMoment } from '../utils/formatTime';
import { formatFigure, formatQuantity } from '../utils/units';
import { Badge } from './Badge';
import { Figure } from './Figure';
import { Text, useTypeStyle } from './Text';
import { SPACE, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** "16 Oct, 16:53" in ems, so that the columns stay put as their contents change. */
const COLUMN_EMS = 6.3;
/** A longer unit would not fit beside three figures. The chart above names it, and a screen reader hears it. */
const SHORT_UNIT_CHARACTERS = 3;

const Statistic = memo(function Statistic({
  testID,
  name,
  value,
  timeMs,
  aside,
  unit,
  todayMs,
  seconds,
  onOpen,
}) {
  const styles = useStyles();
  const minWidth = COLUMN_EMS * useTypeStyle('note').fontSize;
  const opens = onOpen && timeMs !== undefined;
  const isShort = unit.symbol.length <= SHORT_UNIT_CHARACTERS;
  const time = timeMs !== undefined && formatMoment(timeMs, todayMs, { seconds });
  const spoken = [name, value === undefined ? 'no value' : formatQuantity(value, unit), time, aside];
  const Cell = opens ? Touchable : View;
  return (
    <Cell
      testID={testID}
      accessible
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.cell, { minWidth }]}
      {...(opens && { accessibilityHint: 'Opens the close-up', onPress: () => onOpen({ timeMs, value }) })}
    >
      <Text variant="note" tone="muted">
        {name}
      </Text>
      {value === undefined ? (
        <Figure variant="stat" figure={NO_VALUE} muted />
      ) : (
        <Figure variant="stat" figure={formatFigure(value, unit)} unit={isShort && unit.symbol} />
      )}
      {time && (
        <Text variant="note" tone={opens ? 'pen' : 'muted'} style={opens && styles.link}>
          {time}
        </Text>
      )}
      {aside && <Badge label={aside} variant="aside" />}
    </Cell>
  );
});

/**
 * The low, high and mean of a `summary` (utils/statistics.js), named by `names`; dashes when it is null.
 * With `onOpen(reading)`, the low and the high can be pressed.
 * `isEstimated(timeMs)` marks either, and `estimatedCount` of the readings marks the mean.
 */
export function Statistics({ summary, names, isEstimated, estimatedCount = 0, ...shared }) {
  const extreme = reading => reading && { ...reading, aside: isEstimated?.(reading.timeMs) && 'estimated' };
  const meanAside = estimatedCount > 0 && (estimatedCount < summary.count ? 'partly estimated' : 'estimated');
  return (
    <View style={useStyles().row}>
      <Statistic testID="stat-min" name={names[0]} {...extreme(summary?.min)} {...shared} />
      <Statistic testID="stat-max" name={names[1]} {...extreme(summary?.max)} {...shared} />
      <Statistic testID="stat-mean" name={names[2]} value={summary?.mean} aside={meanAside} {...shared} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colors.grid,
  },
  cell: { flexGrow: 1, justifyContent: 'flex-start' },
  link: { textDecorationLine: 'underline' },
}));

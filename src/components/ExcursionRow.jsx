import { memo } from 'react';
import { View } from 'react-native';
import { describeLength, SIDE_WORDS, worstStatus } from '../utils/excursions';
import { formatMoment } from '../utils/formatTime';
import { STATUS_NAMES } from '../utils/frequency';
import { formatQuantity, HERTZ } from '../utils/units';
import { StatusBadge } from './Badge';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** `kind` says how far its length is known (utils/excursions.js). */
export const ExcursionRow = memo(function ExcursionRow({ excursion, kind, todayMs, onOpen }) {
  const styles = useStyles();
  const { extreme, side, outsideSeconds } = excursion;
  const status = worstStatus(excursion);
  const reading = formatQuantity(extreme.value, HERTZ);
  const time = formatMoment(extreme.timeMs, todayMs, { seconds: true });
  const duration = describeLength(outsideSeconds, kind);
  const ongoing = kind === 'ongoing';
  const where = `${SIDE_WORDS[side]}${ongoing ? ', ongoing' : ''}`;
  return (
    <Touchable
      testID="excursion"
      aria-label={`${STATUS_NAMES[status]}: reached ${reading} at ${time}, and spent ${duration} ${where}.`}
      accessibilityHint="Opens the close-up"
      style={styles.row}
      onPress={() => onOpen(extreme)}
    >
      <View style={styles.lines}>
        <Row spread>
          <Row>
            <Text variant="total">{reading}</Text>
            <StatusBadge status={status} />
          </Row>
          <Text variant="cell">{duration}</Text>
        </Row>
        <Row spread>
          <Text variant="note" tone="muted">
            {time}
          </Text>
          <Text variant={ongoing ? 'badge' : 'note'} tone={ongoing ? status : 'muted'}>
            {where}
          </Text>
        </Row>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colors.grid,
  },
  lines: { flex: 1 },
}));

import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBadge } from '../../components/Badge';
import { HourTrace } from '../../components/charts/HourTrace';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { HeroTile } from '../../components/Tile';
import { useToday } from '../../stores/hooks';
import { useReadings, useRollingRange, useStoredRange } from '../../stores/rangeHooks';
import { clamp } from '../../utils/chart/scale';
import { findExcursions, sortExcursions, worstStatus } from '../../utils/excursions';
import { formatMoment } from '../../utils/formatTime';
import { STATUS_NAMES } from '../../utils/frequency';
import { HOUR_MS } from '../../utils/time';
import { formatFigure, formatQuantity, HERTZ } from '../../utils/units';
import { useTile } from '../parts/useTile';

/** The header, the tab bar and all else on the dashboard. The trace takes what is left of the first screen. */
const OTHER_CONTENT_PX = 702;
const TRACE_PX = [60, 116];

/** The hour's worst excursion, else its lowest and highest readings. */
function describeHour({ summary, unloaded }, worst, todayMs) {
  if (worst) {
    const { value, timeMs } = worst.extreme;
    const time = formatMoment(timeMs, todayMs, { seconds: true });
    return `${STATUS_NAMES[worstStatus(worst)]} ${formatQuantity(value, HERTZ)} at ${time}`;
  }
  if (!summary) return unloaded.length > 0 ? 'not loaded' : 'no readings';
  const span = `${formatFigure(summary.min.value, HERTZ)} to ${formatQuantity(summary.max.value, HERTZ)}`;
  return unloaded.length > 0 ? `${span}, partly loaded` : span;
}

export const FrequencyTile = memo(function FrequencyTile() {
  const { props, sentence } = useTile('frequency');
  const { muted } = props.headline;
  const range = useRollingRange('frequency', HOUR_MS);
  useStoredRange('frequency', range);
  const hour = useReadings('frequency', 'milliHz', range);
  const [worst] = useMemo(() => sortExcursions(findExcursions(hour.summary), 'worst'), [hour.summary]);
  const words = describeHour(hour, worst, useToday());
  const { top, bottom } = useSafeAreaInsets();
  const heightPx = clamp(useWindowDimensions().height - top - bottom - OTHER_CONTENT_PX, ...TRACE_PX);

  const caption = (
    <Row testID="last-hour">
      <Text variant="note" tone="muted">
        {worst ? 'Last hour:' : `Last hour: ${words}`}
      </Text>
      {worst && <StatusBadge status={worstStatus(worst)} label={words} muted={muted} />}
    </Row>
  );
  return (
    <HeroTile
      {...props}
      sentence={`${sentence}; last hour: ${words}.`}
      caption={caption}
      pictureHeightPx={heightPx}
    >
      <HourTrace {...hour} heightPx={heightPx} muted={muted} />
    </HeroTile>
  );
});

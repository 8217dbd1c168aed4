import { Panel, TableLine } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDuration, formatMoment } from '../../utils/formatTime';
import { formatQuantity, HERTZ } from '../../utils/units';
import { useIsOngoing } from './excursionHooks';

export function ExcursionFigures({ excursion, todayMs }) {
  const isOngoing = useIsOngoing();
  if (!excursion) {
    return (
      <Panel title="No excursion">
        <Text tone="muted">Frequency was Normal at this moment.</Text>
      </Panel>
    );
  }
  const { side, firstMs, lastMs, extreme, outsideSeconds, abnormalSeconds } = excursion;
  const at = timeMs => formatMoment(timeMs, todayMs, { seconds: true });
  return (
    <Panel title={isOngoing(excursion) ? 'This excursion, ongoing' : 'This excursion'}>
      <TableLine name="Left Normal">{at(firstMs)}</TableLine>
      <TableLine name={side === 'low' ? 'Lowest reading' : 'Highest reading'} detail={at(extreme.timeMs)}>
        {formatQuantity(extreme.value, HERTZ)}
      </TableLine>
      <TableLine name="Last reading outside">{at(lastMs)}</TableLine>
      <TableLine name="Time outside Normal">{formatDuration(outsideSeconds)}</TableLine>
      <TableLine name="Time Abnormal">
        {abnormalSeconds > 0 ? formatDuration(abnormalSeconds) : 'None'}
      </TableLine>
    </Panel>
  );
}

import { Panel, TableLine } from '../../components/layout';
import { describeLength } from '../../utils/excursions';
import { formatMoment } from '../../utils/formatTime';

/** `kind` says how far its length is known (utils/excursions.js). */
export function ExcursionFigures({ excursion, kind, todayMs }) {
  const { firstMs, lastMs, outsideSeconds, abnormalSeconds } = excursion;
  const at = timeMs => formatMoment(timeMs, todayMs, { seconds: true });
  const none = { exact: 'None', ongoing: 'None so far', atLeast: 'None seen' }[kind];
  return (
    <Panel title={kind === 'ongoing' ? 'This excursion, ongoing' : 'This excursion'}>
      <TableLine name="First reading outside">{at(firstMs)}</TableLine>
      <TableLine name="Last reading outside">{at(lastMs)}</TableLine>
      <TableLine name="Time outside Normal">{describeLength(outsideSeconds, kind)}</TableLine>
      <TableLine name="Time Abnormal">
        {abnormalSeconds > 0 ? describeLength(abnormalSeconds, kind) : none}
      </TableLine>
    </Panel>
  );
}

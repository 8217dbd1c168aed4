import { Line } from 'react-native-svg';
import { NOMINAL_MILLIHZ, STATUTORY_MILLIHZ } from '../../utils/frequency';
import { useColors } from '../theme';
import { AxisLabel } from './Plot';

// Where Alert ends and Abnormal begins, as a line with a name, since their colours alone look alike to many people.

const [LOW_MILLIHZ, HIGH_MILLIHZ] = STATUTORY_MILLIHZ;
const NAMES = { [LOW_MILLIHZ]: 'Abnormal below 49.5', [HIGH_MILLIHZ]: 'Abnormal above 50.5' };
const INSET_PX = 4;

/** The margins above and below the axis are for labels, so an edge there is not in view. */
export const edgesInView = ({ y, bottom, padPx }) =>
  STATUTORY_MILLIHZ.filter(milliHz => y.at(milliHz) > padPx - 0.01 && y.at(milliHz) < bottom - padPx + 0.01);

export function EdgeLines({ plot, tone = 'abnormal' }) {
  const stroke = useColors()[tone];
  return edgesInView(plot).map(milliHz => (
    <Line
      key={milliHz}
      testID={`edge-${milliHz}`}
      x1={plot.left}
      x2={plot.right}
      y1={plot.y.at(milliHz)}
      y2={plot.y.at(milliHz)}
      stroke={stroke}
      strokeDasharray="8 2"
    />
  ));
}

/** Each name lies on the Abnormal side of its line where there is room, at the end further from that side's extreme. */
export function EdgeLabels({ plot, summary, tone = 'abnormal' }) {
  const { x, y, left, right, bottom, padPx, linePx } = plot;
  return edgesInView(plot).map(milliHz => {
    const isLow = milliHz < NOMINAL_MILLIHZ;
    const yPx = y.at(milliHz);
    const roomPx = isLow ? bottom - padPx - yPx : yPx - padPx;
    const isUnder = roomPx >= linePx ? isLow : !isLow;
    const extremePx = x.at(summary[isLow ? 'min' : 'max'].timeMs);
    return (
      <AxisLabel
        key={milliHz}
        tone={tone}
        leftPx={left + INSET_PX}
        topPx={isUnder ? yPx + 1 : yPx - linePx - 1}
        widthPx={right - left - 2 * INSET_PX}
        align={extremePx < (left + right) / 2 ? 'right' : 'left'}
      >
        {NAMES[milliHz]}
      </AxisLabel>
    );
  });
}

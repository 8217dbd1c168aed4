import { useId } from 'react';
import { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PATH_UNITS_PER_PX } from '../../utils/chart/linePath';
import { clamp } from '../../utils/chart/scale';
import { NOMINAL_MILLIHZ, NORMAL_MILLIHZ, STATUTORY_MILLIHZ } from '../../utils/frequency';
import { useColors } from '../theme';
import { Trace } from './Trace';

const BANDS_DOWNWARDS = ['abnormal', 'alert', 'normal', 'alert', 'abnormal'];
const EDGES_DOWNWARDS = [STATUTORY_MILLIHZ[1], NORMAL_MILLIHZ[1], NORMAL_MILLIHZ[0], STATUTORY_MILLIHZ[0]];

/** The `{status, topPx, bottomPx}` of each band that is in view. */
function bandsInView({ y, bottom }) {
  const edges = [0, ...EDGES_DOWNWARDS.map(milliHz => clamp(y.at(milliHz), 0, bottom)), bottom];
  return BANDS_DOWNWARDS.map((status, i) => ({ status, topPx: edges[i], bottomPx: edges[i + 1] })).filter(
    band => band.bottomPx > band.topPx,
  );
}

export function BandShading({ plot, statuses = ['alert', 'abnormal'], color }) {
  const colors = useColors();
  return bandsInView(plot)
    .filter(({ status }) => statuses.includes(status))
    .map(({ status, topPx, bottomPx }) => (
      <Rect
        key={topPx}
        testID={`shade-${status}`}
        x={plot.left}
        y={topPx}
        width={plot.right - plot.left}
        height={bottomPx - topPx}
        fill={color ?? colors[`${status}Wash`]}
      />
    ));
}

export function ReferenceLines({ plot: { left, right, y } }) {
  const colors = useColors();
  const across = milliHz => ({ x1: left, x2: right, y1: y.at(milliHz), y2: y.at(milliHz) });
  return (
    <>
      {NORMAL_MILLIHZ.map(milliHz => (
        <Line
          key={milliHz}
          {...across(milliHz)}
          stroke={colors.alert}
          strokeOpacity={0.7}
          strokeDasharray="4 3"
        />
      ))}
      {/* Two inks, so that it shows on bare paper and on a dense trace alike. */}
      <Line {...across(NOMINAL_MILLIHZ)} stroke={colors.panel} />
      <Line {...across(NOMINAL_MILLIHZ)} stroke={colors.ink} strokeDasharray="4 3" />
    </>
  );
}

/** The trace, changing ink where it leaves the Normal band. */
export function BandedTrace({ plot, columns, widthPx }) {
  const colors = useColors();
  const id = `bands${useId().replace(/\W/g, '')}`;
  // No two stops share an offset, so their order cannot be changed by sorting.
  const stops = bandsInView(plot).flatMap(({ status, topPx, bottomPx }) =>
    [topPx + 0.01, bottomPx].map(px => ({
      offset: px / plot.bottom,
      color: colors[status === 'normal' ? 'pen' : status],
    })),
  );
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={0}
          y2={plot.bottom * PATH_UNITS_PER_PX}
        >
          {stops.map(({ offset, color }, i) => (
            <Stop key={i} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Trace columns={columns} x={plot.x} y={plot.y} color={`url(#${id})`} widthPx={widthPx} />
    </>
  );
}

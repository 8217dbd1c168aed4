import { useId } from 'react';
import { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PATH_UNITS_PER_PX } from '../../utils/chart/linePath';
import { frequencyStatus, NOMINAL_MILLIHZ, NORMAL_MILLIHZ, STATUTORY_MILLIHZ } from '../../utils/frequency';
import { MINUTE_MS } from '../../utils/time';
import { useColors } from '../theme';
import { EdgeLines, edgesInView } from './StatutoryEdges';
import { BandDots, Trace } from './Trace';

// One language on every frequency chart: Normal is a green band and a green trace, and what leaves it is amber or red.

const BANDS_DOWNWARDS = ['abnormal', 'alert', 'normal', 'alert', 'abnormal'];
/** With less room than this for each reading, dots on the Normal ones would only thicken the line. */
const DOT_ROOM_PX = 1.5;
/** Columns wider than this merge into a slab. */
const SLAB_COLUMN_MS = 15 * MINUTE_MS;

/** The `{status, topPx, bottomPx}` of each band that is in view. */
function bandsInView(plot) {
  const { y, bottom } = plot;
  const inView = edgesInView(plot);
  const [lowPx, highPx] = STATUTORY_MILLIHZ.map(milliHz => (inView.includes(milliHz) ? y.at(milliHz) : null));
  const edges = [0, highPx ?? 0, y.at(NORMAL_MILLIHZ[1]), y.at(NORMAL_MILLIHZ[0]), lowPx ?? bottom, bottom];
  return BANDS_DOWNWARDS.map((status, i) => ({ status, topPx: edges[i], bottomPx: edges[i + 1] })).filter(
    band => band.bottomPx > band.topPx,
  );
}

/** `fills` gives a colour for each status that is to be shaded. */
export function BandShading({ plot, fills }) {
  return bandsInView(plot)
    .filter(({ status }) => fills[status])
    .map(({ status, topPx, bottomPx }) => (
      <Rect
        key={topPx}
        testID={`shade-${status}`}
        x={plot.left}
        y={topPx}
        width={plot.right - plot.left}
        height={bottomPx - topPx}
        fill={fills[status]}
      />
    ));
}

/** The bands. `highlight` is an excursion to pick out. */
export function FrequencyBackdrop({ plot, highlight }) {
  const colors = useColors();
  const [fromPx, toPx] = highlight ? [highlight.firstMs, highlight.lastMs].map(plot.x.at) : [];
  return (
    <>
      <BandShading plot={plot} fills={{ normal: colors.normalWash, abnormal: colors.abnormalWash }} />
      {highlight && (
        <Rect
          x={fromPx - 1}
          y={0}
          width={toPx - fromPx + 2}
          height={plot.bottom}
          fill={colors.ink}
          opacity={0.07}
        />
      )}
    </>
  );
}

function ReferenceLines({ plot: { left, right, y } }) {
  const colors = useColors();
  const across = milliHz => ({ x1: left, x2: right, y1: y.at(milliHz), y2: y.at(milliHz) });
  return (
    <>
      {NORMAL_MILLIHZ.map(milliHz => (
        <Line key={milliHz} {...across(milliHz)} stroke={colors.normal} />
      ))}
      <Line {...across(NOMINAL_MILLIHZ)} stroke={colors.ink} strokeDasharray="4 3" />
    </>
  );
}

/** The trace, changing ink where it leaves the Normal band. `inks` gives a colour for each status. */
export function BandedTrace({ plot, columns, inks, widthPx }) {
  const id = `bands${useId().replace(/\W/g, '')}`;
  // No two stops share an offset, so their order cannot be changed by sorting.
  const stops = bandsInView(plot).flatMap(({ status, topPx, bottomPx }) =>
    [topPx + 0.01, bottomPx].map(px => ({ offset: px / plot.bottom, color: inks[status] })),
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

/** The trace and the bands' lines. A dot tips whatever leaves Normal, or every reading where there is room. */
export function FrequencyMarks({ plot, columns }) {
  const colors = useColors();
  const isEveryReading = columns.columnMs === columns.stepMs;
  const inks =
    columns.columnMs > SLAB_COLUMN_MS ? { ...colors.trace, normal: colors.normalSlab } : colors.trace;
  const hasRoom = isEveryReading && columns.columnMs * plot.x.slope >= DOT_ROOM_PX;
  const dottedBand = milliHz => {
    const status = frequencyStatus(milliHz);
    return hasRoom || status !== 'normal' ? status : null;
  };
  // A pen as wide as a column leaves no stripes between neighbours.
  const widthPx = isEveryReading ? 1.25 : Math.max(1, columns.columnMs * plot.x.slope);
  return (
    <>
      <BandedTrace plot={plot} columns={columns} inks={inks} widthPx={widthPx} />
      <ReferenceLines plot={plot} />
      <EdgeLines plot={plot} />
      <BandDots
        columns={columns}
        plot={plot}
        bandOf={dottedBand}
        inks={inks}
        widthPx={isEveryReading ? 3 : 4}
      />
    </>
  );
}

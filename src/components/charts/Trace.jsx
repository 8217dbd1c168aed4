import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { dotsByBand, linePath, PATH_UNITS_PER_PX } from '../../utils/chart/linePath';

export const DASH_PX = [3, 4];

/** Strokes a path that is in path units (utils/chart/linePath.js). */
function Pen({ path, color, widthPx, dashed = false, testID }) {
  if (!path) return null;
  return (
    <G transform={`scale(${1 / PATH_UNITS_PER_PX})`}>
      <Path
        testID={testID}
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={widthPx * PATH_UNITS_PER_PX}
        strokeDasharray={dashed ? DASH_PX.map(px => px * PATH_UNITS_PER_PX) : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export const Trace = memo(function Trace({ columns, x, y, color, widthPx, dashed }) {
  const { line, dots } = linePath(columns, x, y);
  return (
    <>
      <Pen testID="trace-line" path={line} dashed={dashed} color={color} widthPx={widthPx} />
      <Pen testID="trace-dots" path={dots} color={color} widthPx={widthPx + 2.5} />
    </>
  );
});

/** Dots at each column's low and high, in the ink of their band. A value whose band is null has none. */
export function BandDots({ columns, plot: { x, y }, bandOf, inks, widthPx }) {
  return Object.entries(dotsByBand(columns, x, y, bandOf)).map(([band, path]) => (
    <Pen key={band} testID={`dots-${band}`} path={path} color={inks[band]} widthPx={widthPx} />
  ));
}

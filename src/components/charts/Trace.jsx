import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { linePath, PATH_UNITS_PER_PX } from '../../utils/chart/linePath';

/** Strokes a path that is in path units (utils/chart/linePath.js). */
export function Pen({ path, color, widthPx, testID }) {
  if (!path) return null;
  return (
    <G transform={`scale(${1 / PATH_UNITS_PER_PX})`}>
      <Path
        testID={testID}
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={widthPx * PATH_UNITS_PER_PX}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export const Trace = memo(function Trace({ columns, x, y, color, widthPx }) {
  const { line, dots } = linePath(columns, x, y);
  return (
    <>
      <Pen testID="trace-line" path={line} color={color} widthPx={widthPx} />
      <Pen testID="trace-dots" path={dots} color={color} widthPx={widthPx + 2.5} />
    </>
  );
});

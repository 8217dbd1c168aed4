import { carbonBand } from '../../utils/carbon';
import { dotsByBand } from '../../utils/chart/linePath';
import { useColors } from '../theme';
import { Pen, Trace } from './Trace';

export function CarbonMarks({ plot: { x, y }, columns }) {
  const colors = useColors();
  const paths = dotsByBand(columns, x, y, grams => carbonBand(grams).id);
  return (
    <>
      <Trace columns={columns} x={x} y={y} color={colors.rule} widthPx={1} />
      {Object.entries(paths).map(([band, path]) => (
        <Pen
          key={band}
          testID={`dots-${band}`}
          path={path}
          color={colors.carbon[band]}
          widthPx={columns.lows.length > 100 ? 3 : 5}
        />
      ))}
    </>
  );
}

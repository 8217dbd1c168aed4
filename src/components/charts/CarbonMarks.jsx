import { carbonBand } from '../../utils/carbon';
import { useColors } from '../theme';
import { BandDots, Trace } from './Trace';

export function CarbonMarks({ plot, columns }) {
  const colors = useColors();
  return (
    <>
      <Trace columns={columns} x={plot.x} y={plot.y} color={colors.rule} widthPx={1} />
      <BandDots
        columns={columns}
        plot={plot}
        bandOf={grams => carbonBand(grams).id}
        inks={colors.carbon}
        widthPx={columns.lows.length > 100 ? 3 : 5}
      />
    </>
  );
}

import { useId } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';
import { clamp } from '../../utils/chart/scale';
import { useColors } from '../theme';

const PITCH_PX = 8;

/** Marks time that is not loaded, which bare paper would pass off as a gap at the source. The margins hold labels. */
export function Hatching({ plot: { x, left, right, bottom, padPx = 0 }, spans }) {
  const colors = useColors();
  const id = `hatch${useId().replace(/\W/g, '')}`;
  const xOf = timeMs => clamp(x.at(timeMs), left, right).toFixed(1);
  const area = insetPx =>
    spans
      .map(
        ([startMs, endMs]) =>
          `M${xOf(startMs)} ${insetPx}H${xOf(endMs)}V${bottom - insetPx}H${xOf(startMs)}Z`,
      )
      .join('');
  return (
    <>
      <Defs>
        <Pattern id={id} patternUnits="userSpaceOnUse" width={PITCH_PX} height={PITCH_PX}>
          <Path d={`M0 ${PITCH_PX}L${PITCH_PX} 0`} stroke={colors.muted} strokeOpacity={0.45} />
        </Pattern>
      </Defs>
      <Path d={area(0)} fill={colors.panel} />
      <Path testID="not-loaded" d={area(padPx)} fill={`url(#${id})`} />
    </>
  );
}

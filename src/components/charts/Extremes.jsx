import { StyleSheet, View } from 'react-native';
import { columnCentreMs, columnIndexAt } from '../../utils/chart/columns';
import { clamp } from '../../utils/chart/scale';
import { useColors } from '../theme';
import { AxisLabel } from './Plot';

const RING_PX = 9;
const SUBJECT_RING_PX = 17;

/** Where the column that holds `timeMs` is drawn. */
export const columnX = (plot, columns, timeMs) =>
  clamp(plot.x.at(columnCentreMs(columns, columnIndexAt(columns, timeMs))), plot.left, plot.right);

export function Ring({ xPx, yPx, sizePx = RING_PX, tone = 'ink', ...props }) {
  const place = { left: xPx - sizePx / 2, top: yPx - sizePx / 2, width: sizePx, height: sizePx };
  return <View style={[styles.ring, place, { borderColor: useColors()[tone] }]} {...props} />;
}

/** Points out the reading that a headline gives. */
export function SubjectMark({ plot, columns, reading }) {
  const xPx = columnX(plot, columns, reading.timeMs);
  return (
    <Ring
      testID="mark-subject"
      xPx={xPx}
      yPx={plot.y.at(reading.value)}
      sizePx={SUBJECT_RING_PX}
      tone="pen"
    />
  );
}

/** Rings the highest and lowest readings. Their labels go in the margins above and below, clear of every line. */
export function Extremes({ plot, columns, summary, describe }) {
  const marks = summary.min.timeMs === summary.max.timeMs ? ['max'] : ['max', 'min'];
  return marks.map(which => {
    const extreme = summary[which];
    const label = describe(extreme);
    const xPx = columnX(plot, columns, extreme.timeMs);
    const yPx = plot.y.at(extreme.value);
    const widthPx = label.length * plot.characterPx + 4;
    return (
      <View key={which} testID={`mark-${which}`} style={styles.layer}>
        <Ring xPx={xPx} yPx={yPx} />
        <AxisLabel
          tone="ink"
          leftPx={Math.min(Math.max(xPx - widthPx / 2, plot.left + 6), plot.right - widthPx - 2)}
          topPx={which === 'max' ? 3 : plot.bottom - plot.linePx - 2}
          widthPx={widthPx}
        >
          {label}
        </AxisLabel>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderRadius: SUBJECT_RING_PX,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});

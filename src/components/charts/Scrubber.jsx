import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { columnIndexAt } from '../../utils/chart/columns';
import { Text, useTypeStyle } from '../Text';
import { SPACE, themedStyles } from '../theme';
import { columnX, Ring } from './Extremes';

const READOUT_LINES = 3;

/**
 * Reads out the column under the finger above `children`, which it never draws again. `readColumn(index)` gives
 * the lines to show. A drag that starts upwards or downwards is left to the page, and the touch area starts
 * clear of the edge that the back swipe uses.
 */
export function Scrubber({ plot, columns, readColumn, idleLines, children }) {
  const styles = useStyles();
  const linePx = useTypeStyle('axis').lineHeight + 2;
  const [timeMs, setTimeMs] = useState(null);
  const follow = event => setTimeMs(plot.x.invert(plot.left + event.x));
  const pan = usePanGesture({
    testID: 'scrub',
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: follow,
    onUpdate: follow,
    onFinalize: () => setTimeMs(null),
  });
  const index = timeMs === null ? null : columnIndexAt(columns, timeMs);
  const xPx = index === null ? 0 : columnX(plot, columns, index);
  const touched =
    index === null || columns.lows[index] === null
      ? []
      : [...new Set([columns.lows[index], columns.highs[index]])];

  return (
    <>
      <View testID="readout" style={[styles.readout, { minHeight: READOUT_LINES * linePx }]}>
        {(index === null ? idleLines : readColumn(index)).map((line, i) => (
          <Text key={i} variant="axis" tone={index === null ? 'muted' : 'ink'} style={{ lineHeight: linePx }}>
            {line}
          </Text>
        ))}
      </View>
      <View>
        {children}
        {index !== null && <View style={[styles.cursor, { left: xPx - 0.5, height: plot.bottom }]} />}
        {touched.map(value => (
          <Ring key={value} xPx={xPx} yPx={plot.y.at(value)} />
        ))}
        <View style={[styles.touchArea, { left: plot.left, height: plot.bottom }]}>
          <GestureDetector gesture={pan} touchAction="pan-y">
            <View testID="chart-touch" collapsable={false} style={styles.fill} />
          </GestureDetector>
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  readout: { marginBottom: SPACE.xs },
  cursor: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.ink, pointerEvents: 'none' },
  touchArea: { position: 'absolute', top: 0, right: 0 },
  fill: { flex: 1 },
}));

import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { columnIndexAt } from '../../utils/chart/columns';
import { Row } from '../layout';
import { Text } from '../Text';
import { SPACE, themedStyles } from '../theme';
import { columnX, Ring } from './Extremes';

function Cursor({ plot, columns, index, lines: [time, ...readings] }) {
  const styles = useStyles();
  const xPx = columnX(plot, columns, index);
  const values =
    columns.lows[index] === null ? [] : [...new Set([columns.lows[index], columns.highs[index]])];
  return (
    <>
      <View style={[styles.cursor, { left: xPx - 0.5, height: plot.bottom }]} />
      {values.map(value => (
        <Ring key={value} xPx={xPx} yPx={plot.y.at(value)} />
      ))}
      <View testID="readout" style={styles.readout}>
        <Text variant="axis" tone="panel">
          {time}
        </Text>
        {readings.map(reading => (
          <Text key={reading} variant="readout" tone="panel">
            {reading}
          </Text>
        ))}
      </View>
    </>
  );
}

/** A drag that starts upwards or downwards is left to the page. */
function TouchArea({ onMove, onEnd }) {
  const styles = useStyles();
  const pan = usePanGesture({
    testID: 'scrub',
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: event => onMove(event.x),
    onUpdate: event => onMove(event.x),
    onFinalize: onEnd,
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID="chart-touch" collapsable={false} style={styles.fill} />
    </GestureDetector>
  );
}

/**
 * Reads out the column under the finger over `children`, which it never draws again. `readColumn(index)` gives
 * the lines to show. The touch area starts clear of the edge that the back swipe uses.
 */
export function Scrubber({ plot, columns, readColumn, caption, children }) {
  const styles = useStyles();
  const [timeMs, setTimeMs] = useState(null);
  // Setting up the first gesture is slow, so it waits until the chart is on screen.
  const touchable = useDeferredValue(true, false);
  const index = timeMs === null ? null : columnIndexAt(columns, timeMs);

  return (
    <>
      <Row spread style={styles.caption}>
        {[caption, 'Touch to read'].map(words => (
          <Text key={words} variant="axis" tone="muted">
            {words}
          </Text>
        ))}
      </Row>
      <View>
        {children}
        {index !== null && <Cursor plot={plot} columns={columns} index={index} lines={readColumn(index)} />}
        <View style={[styles.touchArea, { left: plot.left, height: plot.bottom }]}>
          {touchable && (
            <TouchArea
              onMove={xPx => setTimeMs(plot.x.invert(plot.left + xPx))}
              onEnd={() => setTimeMs(null)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  caption: { marginVertical: SPACE.xs },
  cursor: {
    position: 'absolute',
    top: 0,
    width: 1,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  // Clear of the finger, over the caption and the range selector.
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    minHeight: 77,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  touchArea: { position: 'absolute', top: 0, right: 0 },
  fill: { flex: 1 },
}));

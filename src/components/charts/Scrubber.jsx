import { useState } from 'react';
import { View } from 'react-native';
import { readColumn, readPeak, snapToPeak } from '../../utils/chart/readout';
import { clamp } from '../../utils/chart/scale';
import { readingAt } from '../../utils/statistics';
import { isInRange } from '../../utils/time';
import { InHeader } from '../HeaderSlot';
import { themedStyles } from '../theme';
import { columnX, Ring } from './Extremes';
import { Readout } from './Readout';
import { TouchArea } from './TouchArea';

/**
 * Lies over a chart and reads it out, without drawing it again. The readout stays until it is dismissed.
 * A tap snaps to a nearby one of `peaks`, and so does a drag, unless every reading has a column of its own.
 * `onOpen(readings)` is offered where the readout has any.
 */
export function Scrubber({ plot, chart, peaks = [], onOpen }) {
  const styles = useStyles();
  const [picked, setPicked] = useState(null);
  const { measure, series, columns, range, todayMs } = chart;

  function pick(xPx, yPx, { dragging }) {
    const point = { xPx: plot.left + xPx, yPx };
    const snaps = !dragging || columns.columnMs > columns.stepMs;
    const timeMs = clamp(plot.x.invert(point.xPx) + columns.stepMs / 2, range.fromMs, range.toMs);
    const peak = snaps && snapToPeak(peaks, plot, point);
    setPicked(peak ? { timeMs: peak.timeMs, snapped: true } : { timeMs });
  }

  function cursor() {
    const peak = picked.snapped && readingAt(series, picked.timeMs);
    const readout = peak ? readPeak(measure, peak, todayMs) : readColumn(chart, picked.timeMs);
    const xPx = columnX(plot, columns, readout.timeMs);
    const { readings } = readout;
    return (
      <>
        <View
          style={[styles.cursor, { left: xPx - 0.5, top: plot.padPx, height: plot.bottom - 2 * plot.padPx }]}
        />
        {readings.map(({ value }, i) => (
          <Ring key={i} xPx={xPx} yPx={plot.y.at(value)} />
        ))}
        <InHeader>
          <Readout
            {...readout}
            onOpen={onOpen && readings.length > 0 ? () => onOpen(readings) : undefined}
            onDismiss={() => setPicked(null)}
          />
        </InHeader>
      </>
    );
  }

  return (
    <>
      {picked && isInRange(range, picked.timeMs) && cursor()}
      {/* Starts clear of the edge that the back swipe uses. */}
      <TouchArea style={{ left: plot.left, height: plot.bottom }} onTouch={pick} />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.ink, pointerEvents: 'none' },
}));

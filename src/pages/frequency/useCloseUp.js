import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useNewestMs } from '../../stores/hooks';
import { useLoad, useReadings, useRollingRange, useSteadyRange } from '../../stores/rangeHooks';
import { closeUpReach, frameCloseUp, LONGEST_REACH_MS } from '../../utils/closeUp';
import { formatNumber } from '../../utils/formatNumber';
import { rangeById } from '../../utils/ranges';
import { isInRange } from '../../utils/time';
import { useExcursions } from './excursionHooks';

/** Where a moment or its excursion stands among the period's excursions. */
function placeAmong(inPeriod, { excursion, timeMs }, period) {
  const startMs = excursion?.firstMs ?? timeMs;
  const place = inPeriod.indexOf(excursion) + 1;
  // No-break spaces, so that large text wraps before "in" and not inside "24 h".
  const within = `in ${period.label}`.replace(/ /g, '\u00A0');
  return {
    position: place > 0 ? `${formatNumber(place)} of ${formatNumber(inPeriod.length)} ${within}` : null,
    previous: inPeriod.findLast(({ firstMs }) => firstMs < startMs),
    next: inPeriod.find(({ firstMs }) => firstMs > startMs),
  };
}

function useCloseUpLoad(pickedMs, { beforeMs, afterMs }) {
  const rangeAt = useCallback(
    nowMs => ({ fromMs: (pickedMs ?? nowMs) - beforeMs, toMs: (pickedMs ?? nowMs) + afterMs }),
    [pickedMs, beforeMs, afterMs],
  );
  return useLoad('frequency', rangeAt, useIsFocused());
}

/** All that a close-up shows (see utils/closeUp.js), with its `readings`, their `load`, and its neighbours. */
export function useCloseUp({ periodId, picked }, widthMs) {
  const period = rangeById(periodId);
  const periodRange = useRollingRange('frequency', period.lengthMs);
  const nowMs = periodRange.toMs;
  const newestMs = useNewestMs('frequency');
  const anchorMs = picked?.timeMs ?? nowMs;
  // An excursion that began before the period is still shown whole, and the period can roll on past the moment.
  const searchedFromMs = Math.min(periodRange.fromMs, anchorMs) - LONGEST_REACH_MS;
  const searched = useReadings(
    'frequency',
    'milliHz',
    useSteadyRange({ fromMs: searchedFromMs, toMs: nowMs }),
  );
  const { excursions, peaks, kindOf } = useExcursions(searched);
  const { series } = searched;
  const frame = frameCloseUp({ picked, widthMs, excursions, series, newestMs, nowMs });

  const { excursion } = frame;
  const range = useSteadyRange(frame.range);
  const inPeriod = excursions.filter(({ lastMs }) => lastMs >= periodRange.fromMs);
  return {
    ...frame,
    ...placeAmong(inPeriod, { excursion, timeMs: anchorMs }, period),
    newestMs,
    kind: excursion && kindOf(excursion),
    peaks: useMemo(() => peaks.filter(({ timeMs }) => isInRange(range, timeMs)), [peaks, range]),
    readings: useReadings('frequency', 'milliHz', range),
    load: useCloseUpLoad(picked?.timeMs, closeUpReach(range, anchorMs, widthMs)),
  };
}

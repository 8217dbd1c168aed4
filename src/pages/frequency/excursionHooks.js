import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useNewestMs, useStale } from '../../stores/hooks';
import { findExcursions, lengthKind } from '../../utils/excursions';

/**
 * The `excursions` of a `useReadings`, their extremes as the `peaks` that a touch snaps to, and
 * `kindOf(excursion)`, which says how far its length is known.
 */
export function useExcursions({ series, range, summary }) {
  const newestMs = useNewestMs('frequency');
  const freshNewestMs = useStale('frequency') ? null : newestMs;
  const found = useMemo(() => {
    const excursions = findExcursions(summary);
    return { excursions, peaks: excursions.map(({ extreme }) => extreme) };
  }, [summary]);
  const kindOf = useCallback(
    excursion => lengthKind(excursion, { series, range }, freshNewestMs),
    [series, range, freshNewestMs],
  );
  return { ...found, kindOf };
}

/**
 * Returns `picked => void`, where that is a reading, `{timeMs, value}`, or null for the close-up of now.
 * The close-up steps through the excursions of that period.
 */
export function useOpenCloseUp(periodId) {
  const navigation = useNavigation();
  return useCallback(picked => navigation.navigate('closeUp', { periodId, picked }), [navigation, periodId]);
}

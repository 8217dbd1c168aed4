import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useFeed } from '../../stores/hooks';
import { findExcursions } from '../../utils/excursions';

/** A summary's `excursions`, and their extremes as the `peaks` that a touch snaps to. */
export const useExcursions = summary =>
  useMemo(() => {
    const excursions = findExcursions(summary);
    return { excursions, peaks: excursions.map(({ extreme }) => extreme) };
  }, [summary]);

/** Returns a test for whether an excursion holds the newest reading, while that is fresh. */
export function useIsOngoing() {
  const { latest, stale } = useFeed('frequency');
  return excursion => !stale && excursion.lastMs === latest?.timeMs;
}

/** Returns `timeMs => void`. The close-up steps through the excursions of that period. */
export function useOpenCloseUp(periodId) {
  const navigation = useNavigation();
  return useCallback(timeMs => navigation.navigate('closeUp', { periodId, timeMs }), [navigation, periodId]);
}

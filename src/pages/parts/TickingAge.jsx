import { useClock } from '../../stores/hooks';
import { formatAge } from '../../utils/formatTime';
import { ageSeconds } from '../../utils/freshness';

/** Text of its own, so that each second redraws nothing else. */
export function TickingAge({ timeMs }) {
  return useClock(state => formatAge(ageSeconds(timeMs, state.nowMs)));
}

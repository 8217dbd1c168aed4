import { formatAsOf, present, rowValue, toPhrase } from '../../stores/conditions';
import { FEEDS } from '../../stores/feeds';
import { useClock, useFeed, useSettings, useToday } from '../../stores/hooks';
import { formatAge } from '../../utils/formatTime';
import { ageSeconds } from '../../utils/freshness';
import { TILES } from '../tiles';

export function whyNothing({ error, offline, loading, waiting, lastSuccessMs }) {
  if (loading) return waiting ?? 'Loading…';
  return error || offline || lastSuccessMs === null ? 'No data yet' : 'Nothing published lately';
}

function TickingAge({ timeMs }) {
  return useClock(state => ` · ${formatAge(ageSeconds(timeMs, state.nowMs))}`);
}

/** A feed's state, with its newest value as a `headline` (components/Headline.jsx) and as a spoken `sentence`. */
export function useHeadline(feedId) {
  const state = useFeed(feedId);
  const todayMs = useToday();
  const demandUnit = useSettings(settings => settings.demandUnit);
  const feed = FEEDS[feedId];
  const tile = TILES[feedId];
  const { latest, stale, muted } = state;

  if (!latest) {
    const note = whyNothing(state);
    return { ...state, sentence: `${tile.title}: ${note}`, headline: { shown: null, note } };
  }

  const { stored, timeMs, estimated } = rowValue(feed, latest);
  const { figure, unit, words = tile.words } = present(feed, stored, demandUnit);
  const shown = { figure, unit, words };
  const meaning = tile.meaning?.(stored);
  const asOf = [formatAsOf(feed, timeMs, todayMs), feed.shortfall(latest.values)].filter(Boolean).join(' · ');
  const spoken = [stale && 'stale', toPhrase(shown), meaning?.label, estimated && 'estimated', asOf];
  const note = (
    <>
      {asOf}
      {tile.live && <TickingAge timeMs={timeMs} />}
    </>
  );
  return {
    ...state,
    sentence: `${tile.title}: ${spoken.filter(Boolean).join(', ')}`,
    headline: { shown, meaning, note, estimated, stale, muted },
  };
}

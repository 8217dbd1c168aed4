import { useChangeAnnouncement } from '../../components/announce';
import { rowValue } from '../../stores/conditions';
import { FEEDS } from '../../stores/feeds';
import { useFeed, useSettings, useToday } from '../../stores/hooks';
import { formatAsOf, present, toPhrase } from '../../utils/metricWords';
import { TILES } from '../tiles';

/** The last case may be a figure that was published and refused, so it does not say that there was none. */
export function whyNothing({ error, offline, loading, waiting, lastSuccessMs }) {
  if (loading) return waiting ?? 'Loading…';
  return error || offline || lastSuccessMs === null ? 'No data yet' : 'No usable figure lately';
}

function describeNewest(feedId, state, { todayMs, demandUnit }) {
  const feed = FEEDS[feedId];
  const tile = TILES[feedId];
  const { latest, stale, muted } = state;

  if (!latest) {
    const note = whyNothing(state);
    return { sentence: `${tile.title}: ${note}`, headline: { shown: null, note } };
  }

  const { stored, timeMs, estimated } = rowValue(feed, latest);
  const { figure, unit, words = tile.words } = present(feed, stored, demandUnit);
  const shown = { figure, unit, words };
  const meaning = tile.meaning?.(stored);
  const shortfall = feed.shortfall(latest.values);
  const note = [formatAsOf(feed, timeMs, todayMs), shortfall].filter(Boolean).join(' · ');
  const spoken = [stale && 'stale', toPhrase(shown), meaning?.label, estimated && 'estimated', note];
  return {
    sentence: `${tile.title}: ${spoken.filter(Boolean).join(', ')}`,
    headline: { shown, meaning, note, estimated, stale, muted: muted || shortfall !== null },
  };
}

/**
 * A feed's state, with its newest value as a `headline` (components/Headline.jsx) and as a spoken `sentence`.
 * A screen reader hears that when a status changes or turns stale, but not for every new reading.
 */
export function useHeadline(feedId) {
  const state = useFeed(feedId);
  const todayMs = useToday();
  const demandUnit = useSettings(settings => settings.demandUnit);
  const { headline, sentence } = describeNewest(feedId, state, { todayMs, demandUnit });
  const status = headline.meaning?.status;
  useChangeAnnouncement(status && (state.stale ? 'stale' : status), sentence);
  return { ...state, headline, sentence };
}

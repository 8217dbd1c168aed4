import { Chip, StatusChip } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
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

function MeaningChip({ label, status, band, muted }) {
  const colors = useColors();
  if (status) return <StatusChip status={status} muted={muted} />;
  return (
    <Chip label={label} swatch={muted ? undefined : colors.carbon[band]} tone={muted ? 'muted' : 'ink'} />
  );
}

function TickingAge({ timeMs }) {
  return useClock(state => ` · ${formatAge(ageSeconds(timeMs, state.nowMs))}`);
}

/** A feed's state, with its newest value as a `view` and as a spoken `sentence`, for its tile and its detail. */
export function useHeadline(feedId) {
  const state = useFeed(feedId);
  const todayMs = useToday();
  const demandUnit = useSettings(settings => settings.demandUnit);
  const feed = FEEDS[feedId];
  const tile = TILES[feedId];
  const { latest, stale, muted } = state;

  if (!latest) {
    const reason = whyNothing(state);
    return { ...state, sentence: `${tile.title}: ${reason}`, view: <Text tone="muted">{reason}</Text> };
  }

  const { stored, timeMs, estimated } = rowValue(feed, latest);
  const { figure, unit, words = tile.words } = present(feed, stored, demandUnit);
  const shortfall = feed.shortfall(latest.values);
  const meaning = tile.meaning?.(stored) ?? (shortfall && { label: shortfall });
  const asOf = formatAsOf(feed, timeMs, todayMs);
  const phrase = toPhrase({ figure, unit, words });
  const spoken = [stale && 'stale', phrase, meaning?.label, estimated && 'estimated', asOf];
  return {
    ...state,
    sentence: `${tile.title}: ${spoken.filter(Boolean).join(', ')}`,
    view: (
      <Headline
        shown={{ figure, unit, words }}
        variant={tile.live ? 'hero' : 'figure'}
        asOf={
          <>
            {asOf}
            {tile.live && <TickingAge timeMs={timeMs} />}
          </>
        }
        chip={meaning && <MeaningChip {...meaning} muted={muted} />}
        estimated={estimated}
        stale={stale}
        muted={muted}
      />
    ),
  };
}

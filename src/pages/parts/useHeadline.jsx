import { Chip, StatusChip } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { useClock, useFeed, useSettings, useToday } from '../../stores/hooks';
import { formatAsOf } from '../../utils/conditions';
import { formatAge, formatMoment } from '../../utils/formatTime';
import { ageSeconds } from '../../utils/freshness';
import { formatQuantity } from '../../utils/units';
import { TILES } from '../tiles';

function whyNothing({ error, offline, loading, lastSuccessMs }) {
  if (loading) return 'Loading…';
  if (error || offline || lastSuccessMs === null) return 'No data yet';
  return 'Nothing published lately. If this lasts, check this phone’s clock.';
}

function MeaningChip({ label, icon, status, band, muted }) {
  const colors = useColors();
  if (status) return <StatusChip status={status} muted={muted} />;
  return (
    <Chip
      label={label}
      icon={icon}
      swatch={muted ? undefined : colors.carbon[band]}
      tone={muted ? 'muted' : 'ink'}
    />
  );
}

function TickingAge({ timeMs }) {
  return useClock(state => formatAge(ageSeconds(timeMs, state.nowMs)));
}

/** A feed's state, with its newest value as a `view` and as a spoken `sentence`, for its tile and its detail. */
export function useHeadline(feedId) {
  const feed = useFeed(feedId);
  const todayMs = useToday();
  const demandUnit = useSettings(state => state.demandUnit);
  const { title, headline } = TILES[feedId];
  const { latest, stale, muted } = feed;

  if (!latest) {
    const reason = whyNothing(feed);
    return { ...feed, sentence: `${title}: ${reason}`, view: <Text tone="muted">{reason}</Text> };
  }

  const { stored, unit, meaning } = headline(latest.values, demandUnit);
  const estimated = latest.values.estimated === 1;
  const ticks = feedId === 'frequency';
  const asOf = ticks
    ? `as of ${formatMoment(latest.timeMs, todayMs, { seconds: true })}`
    : formatAsOf(feedId, latest.timeMs, todayMs);
  const spoken = [
    stale && 'stale',
    formatQuantity(stored, unit),
    meaning?.label,
    estimated && 'estimated',
    asOf,
  ];
  return {
    ...feed,
    sentence: `${title}: ${spoken.filter(Boolean).join(', ')}`,
    view: (
      <Headline
        stored={stored}
        unit={unit}
        variant={ticks ? 'hero' : 'figure'}
        asOf={
          ticks ? (
            <>
              {asOf} · <TickingAge timeMs={latest.timeMs} />
            </>
          ) : (
            asOf
          )
        }
        chip={meaning && <MeaningChip {...meaning} muted={muted} />}
        estimated={estimated}
        stale={stale}
        muted={muted}
      />
    ),
  };
}

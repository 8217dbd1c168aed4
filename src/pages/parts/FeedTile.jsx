import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { describeMix, Donut } from '../../components/charts/Donut';
import { HourTrace } from '../../components/charts/HourTrace';
import { Tile } from '../../components/Tile';
import { useServices } from '../../stores/hooks';
import { useRollingRange, useSeries, useStoredRange } from '../../stores/rangeHooks';
import { summarise } from '../../utils/statistics';
import { HOUR_MS } from '../../utils/time';
import { formatFigure, formatQuantity, HERTZ } from '../../utils/units';
import { TILES } from '../tiles';
import { useHeadline } from './useHeadline';

/** `more` carries on the tile's sentence for whatever `children` draw. */
function HeadlineTile({ feedId, headline, more, children }) {
  const navigation = useNavigation();
  const { manual } = useServices();
  return (
    <Tile
      testID={`tile-${feedId}`}
      title={TILES[feedId].title}
      icon={TILES[feedId].icon}
      sentence={`${[headline.sentence, more].filter(Boolean).join('; ')}.`}
      loading={headline.loading}
      error={headline.error}
      onOpen={() => navigation.navigate(feedId)}
      onRetry={() => manual.retry(feedId)}
    >
      {headline.view}
      {children}
    </Tile>
  );
}

function FrequencyTile() {
  const headline = useHeadline('frequency');
  const range = useRollingRange('frequency', HOUR_MS);
  useStoredRange('frequency', range);
  const series = useSeries('frequency', 'milliHz', range);
  const summary = useMemo(() => summarise(series, range), [series, range]);
  const more =
    summary &&
    `last hour ${formatFigure(summary.min.value, HERTZ)} to ${formatQuantity(summary.max.value, HERTZ)}`;
  return (
    <HeadlineTile feedId="frequency" headline={headline} more={more}>
      {summary && <HourTrace series={series} range={range} summary={summary} muted={headline.muted} />}
    </HeadlineTile>
  );
}

function PlainTile({ feedId }) {
  const headline = useHeadline(feedId);
  const mix = feedId === 'generation' ? headline.latest?.values : undefined;
  return (
    <HeadlineTile feedId={feedId} headline={headline} more={mix && describeMix(mix)}>
      {mix && <Donut mix={mix} muted={headline.muted} />}
    </HeadlineTile>
  );
}

export const FeedTile = memo(function FeedTile({ feedId }) {
  return feedId === 'frequency' ? <FrequencyTile /> : <PlainTile feedId={feedId} />;
});

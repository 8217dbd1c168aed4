import { memo } from 'react';
import { describeMix, Donut } from '../../components/charts/Donut';
import { RowTile } from '../../components/Tile';
import { useTile } from './useTile';

export const PlainTile = memo(function PlainTile({ feedId }) {
  const { props, sentence } = useTile(feedId);
  return <RowTile {...props} sentence={`${sentence}.`} />;
});

export const MixTile = memo(function MixTile({ feedId }) {
  const { props, sentence, latest } = useTile(feedId);
  const mix = latest?.values;
  return (
    <RowTile {...props} sentence={mix ? `${sentence}; ${describeMix(mix)}.` : `${sentence}.`}>
      <Donut compact mix={mix} muted={props.headline.muted} />
    </RowTile>
  );
});

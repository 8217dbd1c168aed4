import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Headline } from '../../components/Headline';
import { Later } from '../../components/Later';
import { Panel } from '../../components/layout';
import { LeadAndRest } from '../../components/LeadAndRest';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../components/theme';
import { TILES } from '../tiles';
import { FeedState, useFeedFrame } from './FeedFrame';
import { TickingAge } from './TickingAge';
import { useHeadline } from './useHeadline';

const Newest = memo(function Newest({ feedId, children }) {
  const { headline, latest } = useHeadline(feedId);
  const { live } = TILES[feedId];
  return (
    <Panel testID="newest" style={styles.newest}>
      <Headline
        headline={headline}
        age={live && latest && <TickingAge timeMs={latest.timeMs} />}
        variant={live ? 'hero' : 'figure'}
      />
      {children}
    </Panel>
  );
});

/** What every detail shares: the newest value with `aside` under it, the feed's state, and refreshing. */
export function DetailScreen({ feedId, aside, children }) {
  return (
    <Screen {...useFeedFrame(feedId, TILES[feedId].title)}>
      <FeedState feedId={feedId} />
      <LeadAndRest lead={<Newest feedId={feedId}>{aside}</Newest>}>
        <Later>{children}</Later>
      </LeadAndRest>
    </Screen>
  );
}

const styles = StyleSheet.create({ newest: { gap: 2, paddingVertical: SPACE.s } });

import { memo, useCallback } from 'react';
import { BandTimes } from '../components/BandTimes';
import { Later } from '../components/Later';
import { Panel } from '../components/layout';
import { Text } from '../components/Text';
import { FEEDS } from '../stores/feeds';
import { useFeed, useSettings } from '../stores/hooks';
import { TOP_UP_SETTING_MINUTES } from '../stores/schedule';
import { furthest, secondsByBand } from '../utils/excursions';
import { staleReason } from '../utils/freshness';
import { useExcursions, useOpenCloseUp } from './frequency/excursionHooks';
import { Excursions } from './frequency/Excursions';
import { FREQUENCY_MEASURE } from './frequency/measure';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView } from './parts/RangePanel';

function StaleReason() {
  const feed = useFeed('frequency');
  const refreshMinutes = useSettings(state => state.refreshMinutes);
  const toppedUp = refreshMinutes === TOP_UP_SETTING_MINUTES;
  const reason = feed.stale && staleReason(FEEDS.frequency, { ...feed, refreshMinutes, toppedUp });
  return reason && <Text variant="note">{reason}</Text>;
}

// Fixed elements, which React skips each time a day of history lands.
const STALE_REASON = <StaleReason />;
const EXPLANATION = (
  <Panel title="What this means">
    <Text>
      Frequency shows the grid’s balance. It falls when demand exceeds generation and rises when generation
      exceeds demand.
    </Text>
    <Text>
      Normal is 49.8 to 50.2 Hz, where the operator aims to hold it. Alert runs from there to the statutory
      limits of 49.5 and 50.5 Hz. It happens routinely, and is this app’s word, not an official warning.
      Abnormal is anything beyond.
    </Text>
    <Text>
      At 48.8 Hz some demand is disconnected automatically, as on 9 August 2019. Readings are 15 seconds
      apart, so the true extreme can fall between two of them.
    </Text>
  </Panel>
);

const UnderChart = memo(function UnderChart({ periodId, readingCount, excursions, partial }) {
  return (
    <>
      {readingCount > 0 && (
        <>
          <Excursions excursions={excursions} periodId={periodId} partial={partial} />
          <BandTimes seconds={secondsByBand(readingCount, excursions)} partial={partial} />
        </>
      )}
      {EXPLANATION}
    </>
  );
});

export function FrequencyDetail() {
  const view = useRangeView('frequency', 'milliHz');
  const { excursions, peaks } = useExcursions(view.summary);
  const periodId = view.period.id;
  const openCloseUp = useOpenCloseUp(periodId);
  const openReadings = useCallback(readings => openCloseUp(readings.reduce(furthest).timeMs), [openCloseUp]);
  return (
    <DetailScreen feedId="frequency" aside={STALE_REASON}>
      <RangePanel
        view={view}
        measure={FREQUENCY_MEASURE}
        peaks={peaks}
        onOpenReadings={openReadings}
        onOpenMoment={openCloseUp}
      />
      <Later>
        <UnderChart
          periodId={periodId}
          readingCount={view.summary?.count ?? 0}
          excursions={excursions}
          partial={view.unloaded.length > 0}
        />
      </Later>
    </DetailScreen>
  );
}

import { BandTimes } from '../components/BandTimes';
import { BandedTrace, BandShading, ReferenceLines } from '../components/charts/FrequencyMarks';
import { Panel } from '../components/layout';
import { Text } from '../components/Text';
import { FEEDS } from '../stores/feeds';
import { useFeed, useSettings } from '../stores/hooks';
import { TOP_UP_SETTING_MINUTES } from '../stores/schedule';
import { frequencyAxis } from '../utils/chart/valueAxis';
import { frequencyStatus, secondsByStatus, STATUS_NAMES } from '../utils/frequency';
import { staleReason } from '../utils/freshness';
import { HERTZ } from '../utils/units';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView } from './parts/RangePanel';

function Marks({ plot, columns }) {
  // A pen as wide as a column leaves no stripes between neighbours.
  const columnPx = columns.columnMs * plot.x.slope;
  return (
    <>
      <BandedTrace plot={plot} columns={columns} widthPx={Math.max(1, columnPx)} />
      <ReferenceLines plot={plot} />
    </>
  );
}

const MEASURE = {
  name: 'Frequency',
  unit: HERTZ,
  seconds: true,
  heightPx: 260,
  statisticNames: ['Lowest reading', 'Highest reading', 'Mean'],
  bandName: milliHz => STATUS_NAMES[frequencyStatus(milliHz)],
  axis: frequencyAxis,
  Backdrop: BandShading,
  Marks,
};

function StaleReason() {
  const feed = useFeed('frequency');
  const refreshMinutes = useSettings(state => state.refreshMinutes);
  const toppedUp = refreshMinutes === TOP_UP_SETTING_MINUTES;
  const reason = feed.stale && staleReason(FEEDS.frequency, { ...feed, refreshMinutes, toppedUp });
  return reason && <Text variant="small">{reason}</Text>;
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

export function FrequencyDetail() {
  const view = useRangeView('frequency', 'milliHz');
  return (
    <DetailScreen feedId="frequency" aside={STALE_REASON}>
      <RangePanel view={view} measure={MEASURE} />
      {view.summary && (
        <BandTimes secondsByStatus={secondsByStatus(view.summary)} partial={view.unloaded.length > 0} />
      )}
      {EXPLANATION}
    </DetailScreen>
  );
}

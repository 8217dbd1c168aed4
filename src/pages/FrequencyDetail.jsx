import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { BandTimes } from '../components/BandTimes';
import { Button } from '../components/Button';
import { Later } from '../components/Later';
import { Panel } from '../components/layout';
import { Text } from '../components/Text';
import { SPACE } from '../components/theme';
import { furthest, secondsByBand } from '../utils/excursions';
import { useExcursions, useOpenCloseUp } from './frequency/excursionHooks';
import { Excursions } from './frequency/Excursions';
import { FreshnessNote } from './frequency/FreshnessNote';
import { FREQUENCY_MEASURE } from './frequency/measure';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView } from './parts/RangePanel';

// A fixed element, which React skips each time a day of history lands.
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

const UnderChart = memo(function UnderChart({ periodId, readingCount, excursions, kindOf, partial }) {
  return (
    <>
      {readingCount > 0 && (
        <>
          <Excursions excursions={excursions} kindOf={kindOf} periodId={periodId} partial={partial} />
          <BandTimes seconds={secondsByBand(readingCount, excursions)} partial={partial} />
        </>
      )}
      {EXPLANATION}
    </>
  );
});

export function FrequencyDetail() {
  const view = useRangeView('frequency', 'milliHz');
  const { excursions, peaks, kindOf } = useExcursions(view);
  const periodId = view.period.id;
  const openCloseUp = useOpenCloseUp(periodId);
  const openReadings = useCallback(readings => openCloseUp(readings.reduce(furthest)), [openCloseUp]);
  const aside = useMemo(
    () => (
      <>
        <FreshnessNote />
        <Button
          testID="watch"
          icon="magnify-plus-outline"
          label="Watch now"
          style={styles.watch}
          onPress={() => openCloseUp(null)}
        />
      </>
    ),
    [openCloseUp],
  );
  return (
    <DetailScreen feedId="frequency" aside={aside}>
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
          kindOf={kindOf}
          partial={view.unloaded.length > 0}
        />
      </Later>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ watch: { marginVertical: SPACE.xs } });

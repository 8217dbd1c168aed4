import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RangeChart } from '../components/charts/RangeChart';
import { Choice } from '../components/Choice';
import { Later } from '../components/Later';
import { Panel } from '../components/layout';
import { LeadAndRest } from '../components/LeadAndRest';
import { Screen } from '../components/Screen';
import { Stepper } from '../components/Stepper';
import { SPACE } from '../components/theme';
import { useToday } from '../stores/hooks';
import { WIDTHS } from '../utils/closeUp';
import { formatClock, formatDate } from '../utils/formatTime';
import { CloseUpHeadline } from './frequency/CloseUpHeadline';
import { ExcursionFigures } from './frequency/ExcursionFigures';
import { CLOSE_UP_MEASURE } from './frequency/measure';
import { useCloseUp } from './frequency/useCloseUp';
import { Coverage, whyEmpty } from './parts/Coverage';
import { FeedState, useFeedFrame } from './parts/FeedFrame';

const WIDTH_OPTIONS = WIDTHS.map(width => ({
  value: width.lengthMs,
  label: width.label,
  spoken: width.name,
  testID: `width-${width.id}`,
}));

const describeWindow = (picked, width) =>
  picked
    ? `for ${width.name} around ${formatDate(picked.timeMs)}, ${formatClock(picked.timeMs, { seconds: true })}`
    : `over the last ${width.name}`;

function Contents({ navigation, route }) {
  const { picked } = route.params;
  const todayMs = useToday();
  const [widthMs, setWidthMs] = useState(WIDTHS[0].lengthMs);
  const width = WIDTHS.find(({ lengthMs }) => lengthMs === widthMs);
  const closeUp = useCloseUp(route.params, widthMs);
  const { excursion, kind, readings, load, position, previous, next } = closeUp;
  const stepTo = target => target && (() => navigation.setParams({ picked: target.extreme }));

  // The steps come first, so that they stay under the finger whatever each excursion has to say.
  const lead = (
    <Panel style={styles.lead}>
      <Stepper what="excursion" position={position} onPrevious={stepTo(previous)} onNext={stepTo(next)} />
      <CloseUpHeadline closeUp={closeUp} picked={picked} />
    </Panel>
  );
  return (
    <LeadAndRest lead={lead}>
      <Panel>
        <Choice label="Width" options={WIDTH_OPTIONS} value={widthMs} onChange={setWidthMs} />
        <Later>
          <RangeChart
            {...readings}
            measure={CLOSE_UP_MEASURE}
            when={describeWindow(picked, width)}
            todayMs={todayMs}
            emptyText={whyEmpty({ ...readings, load })}
            peaks={closeUp.peaks}
            highlight={excursion}
            subjectMs={closeUp.reading?.timeMs}
          />
          <Coverage {...readings} load={load} dueMs={closeUp.newestMs} />
        </Later>
      </Panel>
      <Later>{excursion && <ExcursionFigures excursion={excursion} kind={kind} todayMs={todayMs} />}</Later>
    </LeadAndRest>
  );
}

/** Every reading around the `picked` one or, with none, up to now. */
export function CloseUp(props) {
  const title = props.route.params.picked ? 'Close-up' : 'Close-up of now';
  return (
    <Screen testID="close-up" {...useFeedFrame('frequency', title)}>
      <FeedState feedId="frequency" />
      <Contents {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { paddingTop: 0, paddingBottom: SPACE.s, gap: SPACE.xs } });

import { StyleSheet, View } from 'react-native';
import { useChangeAnnouncement } from '../../components/announce';
import { StaleBadge } from '../../components/Badge';
import { HeadlineFigure, Meaning } from '../../components/Headline';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE, useTextScale } from '../../components/theme';
import { describeLength, SIDE_WORDS, worstStatus } from '../../utils/excursions';
import { formatClock, formatDate } from '../../utils/formatTime';
import { formatFigure, formatQuantity, HERTZ } from '../../utils/units';
import { TickingAge } from '../parts/TickingAge';
import { useHeadline } from '../parts/useHeadline';
import { TILES } from '../tiles';
import { FreshnessNote } from './FreshnessNote';

/** Past this text size the two readings no longer fit side by side. */
const STACKING_SCALE = 1.15;

/** One that is `alone` on its line has the width to set its parts side by side. */
function NamedReading({ testID, name, headline, alone, children }) {
  const Parts = alone ? Row : View;
  return (
    <View testID={testID} accessible style={alone ? styles.line : styles.column}>
      <Text variant="label" tone="muted">
        {name}
      </Text>
      <Parts style={styles.parts}>
        <HeadlineFigure headline={headline} variant="figure" />
        <Row style={styles.status}>
          <Meaning headline={headline} />
          {headline.stale && <StaleBadge />}
        </Row>
      </Parts>
      <Parts style={styles.parts}>{children}</Parts>
    </View>
  );
}

const Note = props => <Text variant="note" tone="muted" {...props} />;

function Newest({ headline, latest, alone }) {
  return (
    <NamedReading testID="close-up-now" name="Newest reading" headline={headline} alone={alone}>
      <Note>{headline.note}</Note>
      {latest && (
        <Note>
          <TickingAge timeMs={latest.timeMs} />
        </Note>
      )}
    </NamedReading>
  );
}

/** Named so that nobody takes it for the current value. */
function nameOfLead({ excursion, newestMs }) {
  if (!excursion) return 'Picked reading';
  return `${excursion.side === 'low' ? 'Lowest' : 'Highest'} ${excursion.lastMs === newestMs ? 'so far' : 'reading'}`;
}

const describeStay = ({ excursion: { side, outsideSeconds }, kind }) =>
  `${describeLength(outsideSeconds, kind)} ${SIDE_WORDS[side]} Hz${kind === 'ongoing' ? ', ongoing' : ''}`;

/** The reading that a close-up leads with, beside the newest while it reaches now. `closeUp` is a `useCloseUp`. */
export function CloseUpHeadline({ closeUp, picked }) {
  const newest = useHeadline('frequency');
  const { reading, excursion, kind, reachesNow, position } = closeUp;
  const stacked = useTextScale() > STACKING_SCALE || !reachesNow;
  const leadsWithNewest = !picked && !excursion;
  const name = nameOfLead(closeUp);
  const timeMs = reading?.timeMs ?? picked?.timeMs;
  const moment = timeMs && [formatClock(timeMs, { seconds: true }), formatDate(timeMs)];
  const meaning = reading && TILES.frequency.meaning(reading.value);
  const shown = reading && { figure: formatFigure(reading.value, HERTZ), unit: HERTZ.symbol };
  const stay = excursion && describeStay(closeUp);
  const statuses = [!leadsWithNewest && meaning?.status, reachesNow && newest.headline.meaning?.status];

  const spoken = reading && [
    position,
    name,
    formatQuantity(reading.value, HERTZ),
    meaning.label,
    ...moment,
    stay,
  ];
  useChangeAnnouncement(picked?.timeMs ?? 'now', spoken?.filter(Boolean).join(', '));

  const length = stay && (
    <Text
      testID="close-up-length"
      variant="chip"
      tone={kind === 'ongoing' ? worstStatus(excursion) : 'ink'}
      style={styles.line}
    >
      {stay.replace(/^a/, 'A')}
    </Text>
  );
  return (
    <>
      {leadsWithNewest ? (
        <View testID="close-up-headline">
          <Newest {...newest} alone />
        </View>
      ) : (
        <Row style={styles.columns}>
          <NamedReading
            testID="close-up-headline"
            name={name}
            headline={{ shown, meaning, past: true }}
            alone={stacked}
          >
            <Note>at {moment[0]}</Note>
            <Note>{moment[1]}</Note>
          </NamedReading>
          {stacked && length}
          {reachesNow && <Newest {...newest} alone={stacked} />}
          {!stacked && length}
        </Row>
      )}
      <View style={styles.remarks}>
        {statuses.includes('alert') && !statuses.includes('abnormal') && (
          <Note>Alert is routine, not an official warning.</Note>
        )}
        {reachesNow && <FreshnessNote watched />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flex: 1 },
  line: { width: '100%' },
  parts: { justifyContent: 'space-between', rowGap: 0 },
  status: { minHeight: 24, alignContent: 'center', marginBottom: 2, columnGap: SPACE.xs },
  remarks: { gap: 2 },
});

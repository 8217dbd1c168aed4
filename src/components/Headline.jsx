import { StyleSheet, View } from 'react-native';
import { NO_VALUE } from '../utils/formatNumber';
import { Badge, EstimatedBadge, StaleBadge, StatusBadge } from './Badge';
import { Figure } from './Figure';
import { Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

/**
 * The parts of a headline: `{shown, meaning, note, estimated, stale, muted, past}`. `shown` is a Figure's props, or null.
 * `meaning` is a `label` with a frequency `status` or a carbon `band`. `note` is its time, or why there is none.
 * An `age` is an element that keeps itself up to date.
 */

export const HeadlineFigure = ({ headline: { shown, muted }, variant }) => (
  <Figure {...(shown ?? { figure: NO_VALUE })} variant={variant} muted={muted || !shown} />
);

export function Meaning({ headline: { meaning, muted, past } }) {
  const colors = useColors();
  if (!meaning) return null;
  const { label, status, band } = meaning;
  if (status) return <StatusBadge variant="chip" pill={!past} status={status} muted={muted} />;
  return (
    <Badge label={label} swatch={muted ? undefined : colors.carbon[band]} tone={muted ? 'muted' : 'ink'} />
  );
}

export function Qualifiers({ headline: { note, estimated, stale }, age }) {
  return (
    <Row style={styles.qualifiers}>
      <Text variant="note" tone="muted">
        {note}
        {age && <> · {age}</>}
      </Text>
      {estimated && <EstimatedBadge />}
      {stale && <StaleBadge />}
    </Row>
  );
}

/** A large figure beside what it means, over its time. */
export function Headline({ headline, age, variant }) {
  return (
    <>
      <Row spread style={styles.tight}>
        <HeadlineFigure headline={headline} variant={variant} />
        <View style={styles.meaning}>
          <Meaning headline={headline} />
          {headline.meaning?.status === 'alert' && (
            <Text variant="fine" tone="muted" style={styles.aside}>
              {'Routine, not an\nofficial warning'}
            </Text>
          )}
        </View>
      </Row>
      <Qualifiers headline={headline} age={age} />
    </>
  );
}

const styles = StyleSheet.create({
  qualifiers: { columnGap: 6, rowGap: 0 },
  tight: { columnGap: 2 },
  meaning: { alignItems: 'center' },
  aside: { textAlign: 'center' },
});

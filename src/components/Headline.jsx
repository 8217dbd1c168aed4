import { Chip, StaleChip } from './Chip';
import { Figure } from './Figure';
import { Row } from './layout';
import { Text } from './Text';

/** A feed's newest value with everything that qualifies it. `chip` says what the value means. */
export function Headline({ shown, asOf, chip, estimated, stale, muted, variant }) {
  return (
    <>
      <Row spread>
        <Figure {...shown} variant={variant} muted={muted} />
        <Row>
          {stale && <StaleChip />}
          {chip}
        </Row>
      </Row>
      <Row spread>
        <Text variant="caption" tone="muted">
          {asOf}
        </Text>
        {estimated && <Chip label="estimated" />}
      </Row>
    </>
  );
}

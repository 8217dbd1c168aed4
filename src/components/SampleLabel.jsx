import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** Sits above every screen for as long as the figures are invented. */
export function SampleLabel() {
  return (
    <Text variant="label" tone="alert" style={useStyles().label}>
      Sample data
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  label: { textAlign: 'center', padding: SPACE.xs, backgroundColor: colors.alertWash },
}));

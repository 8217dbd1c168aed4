import { View } from 'react-native';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** The bar fills from the right, as history does. */
export function LoadProgress({ message, percent }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading history"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={message}
      style={styles.progress}
    >
      <Text variant="note" tone="muted">
        {message}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  progress: { gap: SPACE.xs },
  track: { height: 3, backgroundColor: colors.rule, alignItems: 'flex-end' },
  bar: { height: 3, backgroundColor: colors.pen },
}));

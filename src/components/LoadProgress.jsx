import { View } from 'react-native';
import { describeLoaded } from '../utils/ranges';
import { Notice } from './Notice';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** Says how much of a range its statistics cover. Nothing when it is whole. */
export function LoadProgress({ period, missingMs, loading, error, offline, retry }) {
  const styles = useStyles();
  const loaded = describeLoaded(period, missingMs);
  if (missingMs === 0)
    return error ? <Notice message="Not refreshed" detail={error} onRetry={retry} /> : null;
  if (!loading) {
    return (
      <Notice
        icon="progress-download"
        message={
          missingMs >= period.lengthMs
            ? 'This range is not loaded.'
            : `Partly loaded: ${loaded}. The figures cover only that part.`
        }
        detail={offline ? 'You are offline.' : error}
        onRetry={retry}
      />
    );
  }
  const percent = Math.max(0, Math.floor(100 * (1 - missingMs / period.lengthMs)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading history"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="caption" tone="muted">
        Loading: {loaded}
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

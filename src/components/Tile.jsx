import { ActivityIndicator, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

const UNAVAILABLE = 'Unavailable – tap to retry';

/** The body opens the detail and is read out as `sentence`. With `error` the tile is grey and its message retries. */
export function Tile({ testID, title, icon, sentence, loading, error, onOpen, onRetry, children }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View testID={testID} style={[styles.tile, error && styles.failed]}>
      <Touchable aria-label={sentence} style={styles.body} onPress={onOpen}>
        <View style={styles.line}>
          <Icon name={icon} size={16} tone="muted" />
          <Text variant="label" tone="muted" style={styles.fill}>
            {title}
          </Text>
          {loading ? <ActivityIndicator color={colors.muted} /> : <Icon name="chevron-right" tone="muted" />}
        </View>
        {children}
      </Touchable>
      {error && (
        <Touchable style={[styles.line, styles.retry]} onPress={onRetry}>
          <Icon name="refresh" tone="pen" />
          <View style={styles.fill}>
            <Text variant="chip" tone="pen">
              {UNAVAILABLE}
            </Text>
            <Text variant="small" tone="muted">
              {error}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: { backgroundColor: colors.panel, borderColor: colors.rule, borderWidth: 1 },
  failed: { backgroundColor: colors.paper },
  body: { padding: SPACE.m, gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
  retry: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));

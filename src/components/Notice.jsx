import { View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** Something to know about the figures nearby, with its cause in `detail`. */
export function Notice({ icon = 'information-outline', message, detail, onRetry }) {
  const styles = useStyles();
  useAnnouncement([message, detail].filter(Boolean).join(' '));
  return (
    <View style={styles.notice}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="small">{message}</Text>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {onRetry && <Button label="Retry" onPress={onRetry} />}
    </View>
  );
}

/** Stands where content would be, and says what to do next. */
export function EmptyState({ icon, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={40} tone="muted" />
      <Text style={styles.centred}>{message}</Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    backgroundColor: colors.pressed,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  empty: { alignItems: 'center', gap: SPACE.l, paddingHorizontal: SPACE.l, paddingVertical: 2 * SPACE.xl },
  centred: { textAlign: 'center' },
}));

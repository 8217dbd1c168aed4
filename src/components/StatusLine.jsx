import { View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** One line that is always there, so that nothing moves when it changes. With an `icon` it is a banner. */
export function StatusLine({ icon, message }) {
  const styles = useStyles();
  useAnnouncement(icon && message);
  return (
    <View testID="status" style={[styles.line, icon && styles.banner]}>
      {icon && <Icon name={icon} size={14} tone="panel" />}
      <Text variant="status" tone={icon ? 'panel' : 'muted'} style={styles.words}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    paddingVertical: 2,
  },
  banner: { backgroundColor: colors.muted },
  words: { flexShrink: 1 },
}));

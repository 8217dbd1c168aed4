import { View } from 'react-native';
import { useAnnouncement } from './announce';
import { Text } from './Text';
import { SPACE, themedStyles, TOUCH_PX } from './theme';
import { Touchable } from './Touchable';

/** `action` is `{label, onPress}`. Without one, touches pass through. */
export function Toast({ message, action }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <Text variant="small" tone="panel" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable filled style={styles.action} onPress={action.onPress}>
          <Text variant="strong" tone="panel">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: { minHeight: TOUCH_PX, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.ink },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, padding: SPACE.m },
  action: { paddingHorizontal: SPACE.l },
}));

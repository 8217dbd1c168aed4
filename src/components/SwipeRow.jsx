import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/**
 * Swiping left calls `onDelete` as the finger lifts, so that an Undo cannot get in first.
 * It resolves to false if the row is to stay.
 */
export function SwipeRow({ testID, onDelete, children }) {
  const styles = useStyles();
  const row = useRef(null);
  return (
    <Swipeable
      ref={row}
      testID={testID}
      rightThreshold={80}
      onSwipeableWillOpen={async () => (await onDelete()) || row.current?.close()}
      renderRightActions={() => (
        <View style={styles.behind} aria-hidden>
          <Icon name="delete-outline" tone="panel" />
          <Text variant="strong" tone="panel">
            Delete
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    backgroundColor: colors.abnormal,
  },
}));

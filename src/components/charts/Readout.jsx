import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { HEADER_PX, SPACE, themedStyles } from '../theme';
import { Touchable } from '../Touchable';

/** What a touch on a chart reads. With `onOpen`, pressing it opens the close-up. */
export function Readout({ figures, time, onOpen, onDismiss }) {
  const styles = useStyles();
  const Body = onOpen ? Touchable : View;
  return (
    <View style={styles.bar}>
      <Body
        testID="readout"
        accessible
        style={styles.body}
        {...(onOpen && { filled: true, accessibilityHint: 'Opens the close-up', onPress: onOpen })}
      >
        <View style={styles.words}>
          <Text variant="readout" tone="panel">
            {figures}
          </Text>
          <Text variant="readoutTime" tone="panel">
            {time}
          </Text>
        </View>
        {onOpen && (
          <View style={styles.centred}>
            <Icon name="magnify-plus-outline" size={22} tone="panel" />
            <Text variant="tab" tone="panel">
              Close-up
            </Text>
          </View>
        )}
      </Body>
      <Touchable filled aria-label="Dismiss readout" style={styles.centred} onPress={onDismiss}>
        <Icon name="close" tone="panel" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { minHeight: HEADER_PX, flexDirection: 'row', backgroundColor: colors.ink },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.s },
  words: { flex: 1 },
  centred: { alignItems: 'center' },
}));

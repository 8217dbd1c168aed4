import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { Button } from './Button';
import { Panel, Row } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** Asks before one action. It is on screen for as long as it is rendered. */
export function Dialog({ title, confirmLabel, onConfirm, onCancel, onShow, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Panel style={styles.dialog}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
            <Row style={styles.buttons}>
              <Button label="Cancel" onPress={onCancel} />
              <Button primary label={confirmLabel} onPress={onConfirm} />
            </Row>
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: 2 * SPACE.xl,
  },
  dialog: { width: '100%', maxWidth: 420, padding: SPACE.l, gap: SPACE.m },
  buttons: { justifyContent: 'flex-end' },
}));

import { useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { labelLength, limitEdit, MAX_LABEL_CHARACTERS } from '../utils/label';
import { useAnnouncement } from './announce';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Text, useTypeStyle } from './Text';
import { SPACE, themedStyles, TOUCH_PX } from './theme';

/** Stays open with `error`, so that a failed save loses no typing. */
export function RenameDialog({ label, error, onSave, onCancel }) {
  const styles = useStyles();
  const typeStyle = useTypeStyle('body');
  const [text, setText] = useState(label ?? '');
  const length = labelLength(text);
  const input = useRef(null);
  useAnnouncement(error);
  // Android's Modal cannot take focus until it is shown, so `autoFocus` opens no keyboard there.
  const focus = () => input.current?.focus();
  return (
    <Dialog
      title="Rename snapshot"
      confirmLabel="Save"
      onConfirm={() => onSave(text)}
      onCancel={onCancel}
      onShow={focus}
    >
      <Row spread>
        <Text variant="label" tone="muted">
          Label
        </Text>
        <Text variant="note" tone={length === MAX_LABEL_CHARACTERS ? 'alert' : 'muted'}>
          {length} of {MAX_LABEL_CHARACTERS} characters
        </Text>
      </Row>
      <TextInput
        aria-label="Label"
        ref={input}
        allowFontScaling={false}
        returnKeyType="done"
        style={[typeStyle, styles.input]}
        value={text}
        onChangeText={typed => setText(limitEdit(text, typed))}
        onSubmitEditing={() => onSave(text)}
      />
      {error && (
        <Text variant="small" tone="abnormal">
          {error}
        </Text>
      )}
    </Dialog>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    minHeight: TOUCH_PX,
    paddingHorizontal: SPACE.s,
    borderWidth: 1,
    borderColor: colors.muted,
    color: colors.ink,
  },
}));

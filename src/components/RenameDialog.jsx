import { useState } from 'react';
import { TextInput } from 'react-native';
import { clipLabel, MAX_LABEL_CHARACTERS } from '../utils/label';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Text, useTypeStyle } from './Text';
import { SPACE, themedStyles, TOUCH_PX } from './theme';

/** Stays open with `error`, so that a failed save loses no typing. */
export function RenameDialog({ label, error, onSave, onCancel }) {
  const styles = useStyles();
  const typeStyle = useTypeStyle('body');
  const [{ text, length }, setDraft] = useState(() => clipLabel(label ?? ''));
  return (
    <Dialog title="Rename snapshot" confirmLabel="Save" onConfirm={() => onSave(text)} onCancel={onCancel}>
      <Row spread>
        <Text variant="label" tone="muted">
          Label
        </Text>
        <Text variant="caption" tone={length === MAX_LABEL_CHARACTERS ? 'alert' : 'muted'}>
          {length} of {MAX_LABEL_CHARACTERS} characters
        </Text>
      </Row>
      <TextInput
        aria-label="Label"
        autoFocus
        allowFontScaling={false}
        returnKeyType="done"
        style={[typeStyle, styles.input]}
        value={text}
        onChangeText={typed => setDraft(clipLabel(typed))}
        onSubmitEditing={() => onSave(text)}
      />
      {error && (
        <Text variant="small" tone="abnormal" role="alert">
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

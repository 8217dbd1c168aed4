import { View } from 'react-native';
import { formatDateTime } from '../utils/formatTime';
import { parseInstant } from '../utils/isoTime';
import { Icon } from './Icon';
import { Text, useTypeStyle } from './Text';
import { SPACE, themedStyles, useTextScale } from './theme';
import { Touchable } from './Touchable';

/** The `fixed` size of a row in a list that must know where each one is: `{heightPx, labelLines}`. */
export function useFixedRow() {
  const labelLines = useTextScale() > 1 ? 2 : 1;
  const textPx = labelLines * useTypeStyle('strong').lineHeight + useTypeStyle('note').lineHeight;
  return { heightPx: Math.ceil(textPx) + 2 * (SPACE.s + 1), labelLines };
}

export function SnapshotRow({ snapshot: { label, createdAt }, icon, fixed, ...props }) {
  const styles = useStyles();
  const saved = formatDateTime(parseInstant(createdAt));
  return (
    <Touchable
      testID="snapshot-row"
      style={[styles.row, fixed && { height: fixed.heightPx, marginBottom: SPACE.s }]}
      {...props}
    >
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={fixed?.labelLines}>
          {label ?? saved}
        </Text>
        {label !== null && (
          <Text variant="note" tone="muted">
            {saved}
          </Text>
        )}
      </View>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  words: { flex: 1 },
}));

import { View } from 'react-native';
import { formatDateTime } from '../utils/formatTime';
import { parseInstant } from '../utils/isoTime';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';
import { Touchable } from './Touchable';

export function SnapshotRow({ snapshot: { label, createdAt }, icon, ...props }) {
  const styles = useStyles();
  const saved = formatDateTime(parseInstant(createdAt));
  return (
    <Touchable testID="snapshot-row" style={styles.row} {...props}>
      <View style={styles.words}>
        <Text variant="strong">{label ?? saved}</Text>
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

import { View } from 'react-native';
import { STATUS_NAMES } from '../utils/frequency';
import { Icon } from './Icon';
import { Swatch } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles, useColors } from './theme';

/** Filled with the tone's wash where it has one, else outlined. */
export function Chip({ label, icon, swatch, tone = 'muted' }) {
  const styles = useStyles();
  const wash = useColors()[`${tone}Wash`];
  return (
    <View style={[styles.chip, wash && { backgroundColor: wash, borderColor: wash }]}>
      {swatch && <Swatch color={swatch} />}
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="chip" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const STATUS_ICONS = {
  normal: 'check-circle-outline',
  alert: 'alert-circle-outline',
  abnormal: 'alert-octagon',
};

export function StatusChip({ status, muted = false }) {
  return <Chip label={STATUS_NAMES[status]} icon={STATUS_ICONS[status]} tone={muted ? 'muted' : status} />;
}

export function StaleChip() {
  return <Chip label="Stale" icon="clock-outline" tone="ink" />;
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  label: { flexShrink: 1 },
}));

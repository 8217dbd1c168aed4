import { StyleSheet, View } from 'react-native';
import { STATUS_NAMES } from '../utils/frequency';
import { Icon } from './Icon';
import { Swatch } from './layout';
import { Text, useTypeStyle } from './Text';
import { SPACE, useColors } from './theme';

/** A word that qualifies a figure. It has no outline, so that it cannot be taken for a button. */
export function Badge({ label, icon, swatch, tone = 'muted', variant = 'badge', style }) {
  const { fontSize } = useTypeStyle(variant);
  return (
    <View style={[styles.badge, style]}>
      {swatch && <Swatch color={swatch} />}
      {icon && <Icon name={icon} size={fontSize + 2} tone={tone} />}
      <Text variant={variant} tone={tone} style={styles.label}>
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

/** A `pill` is the current status, on its wash unless it is muted. */
export function StatusBadge({ status, label = STATUS_NAMES[status], muted = false, pill = false, variant }) {
  const wash = useColors()[`${status}Wash`];
  return (
    <Badge
      label={label}
      icon={STATUS_ICONS[status]}
      tone={muted ? 'muted' : status}
      variant={variant}
      style={pill && [styles.pill, !muted && { backgroundColor: wash }]}
    />
  );
}

export const StaleBadge = () => <Badge label="Stale" icon="clock-outline" tone="ink" />;

export const EstimatedBadge = () => <Badge label="estimated" variant="aside" />;

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  pill: { paddingLeft: 6, paddingRight: SPACE.s + 2, paddingVertical: 2, borderRadius: 20 },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';
import { Touchable } from './Touchable';

function Step({ label, what, icon, onPress, style }) {
  const tone = onPress ? 'pen' : 'rule';
  return (
    <Touchable
      aria-label={`${label} ${what}`}
      repeatable
      disabled={!onPress}
      style={[styles.step, style]}
      onPress={onPress}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="step" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Steps to the previous or next `what`. A direction with no handler is disabled. */
export function Stepper({ what, position, onPrevious, onNext }) {
  return (
    <View style={styles.stepper}>
      <Step label="Previous" what={what} icon="chevron-left" onPress={onPrevious} />
      <Text variant="status" tone="muted" style={styles.position}>
        {position}
      </Text>
      <Step label="Next" what={what} icon="chevron-right" style={styles.reversed} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  step: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', minWidth: 80 },
  reversed: { flexDirection: 'row-reverse' },
  position: { flex: 1, textAlign: 'center', marginHorizontal: SPACE.xs },
});

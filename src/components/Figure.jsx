import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

const UNIT_VARIANTS = { hero: 'cell', figure: 'cell' };

/** A number with its unit and any `words` that finish the phrase, smaller, on the same baseline. */
export function Figure({ figure, unit, words, variant = 'figure', muted = false }) {
  const isPercent = unit === '%';
  const after = [!isPercent && unit, words].filter(Boolean).join(' ');
  return (
    <View style={styles.figure}>
      <Text variant={variant} tone={muted ? 'muted' : 'ink'}>
        {isPercent ? `${figure}%` : figure}
      </Text>
      {after !== '' && (
        <Text variant={UNIT_VARIANTS[variant] ?? 'unit'} tone="muted">
          {after}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.xs,
    flexShrink: 1,
  },
});

import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

/** A number with its unit and any `words` that finish the phrase, smaller, on the same baseline. */
export function Figure({ figure, unit, words, variant = 'figure', muted = false }) {
  return (
    <View style={styles.figure}>
      <Text variant={variant} tone={muted ? 'muted' : 'ink'}>
        {figure}
      </Text>
      <Text variant={variant === 'stat' ? 'caption' : 'body'} tone="muted">
        {words ? `${unit} ${words}` : unit}
      </Text>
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

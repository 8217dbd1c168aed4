import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** One of a few `options`, each `{value, label, spoken?, testID?}`. */
export const Choice = memo(function Choice({ label, options, value, compact = false, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken ?? option.label}
            testID={option.testID}
            filled={chosen}
            style={[styles.option, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Text variant={compact ? 'step' : 'strong'} tone={chosen ? 'panel' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, padding: 1, backgroundColor: colors.rule },
  option: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACE.m, backgroundColor: colors.panel },
  chosen: { backgroundColor: colors.ink },
}));

import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** Sits above every screen for as long as the figures are invented, and keeps clear of the notch on their behalf. */
export function SampleLabel({ children }) {
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <>
      <Text variant="label" tone="alert" style={[useStyles().label, { paddingTop: SPACE.xs + insets.top }]}>
        Sample data
      </Text>
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  label: { textAlign: 'center', padding: SPACE.xs, backgroundColor: colors.alertWash },
}));

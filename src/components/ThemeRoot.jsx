import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSystemTextScale } from './textScale';
import { AppearanceContext, PALETTES } from './theme';

/** Follows the system's colours and text size with one listener, rather than one for each piece of text. */
export function ThemeRoot({ children }) {
  const dark = useColorScheme() === 'dark';
  const textScale = useSystemTextScale();
  const appearance = useMemo(() => ({ dark, textScale }), [dark, textScale]);
  return (
    <AppearanceContext value={appearance}>
      <View style={{ flex: 1, backgroundColor: PALETTES[dark ? 'dark' : 'light'].paper }}>{children}</View>
    </AppearanceContext>
  );
}

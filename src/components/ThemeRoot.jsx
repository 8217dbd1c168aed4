import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSystemTextScale } from './textScale';
import { AppearanceContext, PALETTES } from './theme';

/** iOS goes to 357%, at which single words no longer fit a phone's width. */
const MAX_TEXT_SCALE = 2;

/** Follows the system's colours and text size with one listener, rather than one for each piece of text. */
export function ThemeRoot({ children }) {
  const dark = useColorScheme() === 'dark';
  const textScale = Math.min(useSystemTextScale(), MAX_TEXT_SCALE);
  const appearance = useMemo(() => ({ dark, textScale }), [dark, textScale]);
  return (
    <AppearanceContext value={appearance}>
      <View style={{ flex: 1, backgroundColor: PALETTES[dark ? 'dark' : 'light'].paper }}>{children}</View>
    </AppearanceContext>
  );
}

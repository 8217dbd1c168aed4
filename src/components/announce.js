import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const LIVE_REGION = { 'aria-live': 'polite' };

/** Has a screen reader say the words when they change. iOS has no live regions; elsewhere, spread the result on the view. */
export function useAnnouncement(words) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (words && Platform.OS === 'ios' && navigation?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(words);
  }, [words, navigation]);
  return words ? LIVE_REGION : null;
}

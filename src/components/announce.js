import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, or iOS cuts one announcement off with the next. A screen that is covered says nothing. */
function announce(words, navigation) {
  if (words && navigation?.isFocused() !== false)
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** Has a screen reader say the words when they appear or change. */
export function useAnnouncement(words) {
  const navigation = useContext(NavigationContext);
  useEffect(() => announce(words, navigation), [words, navigation]);
}

/** Has it say the words only when `subject` changes from one thing to another, however often they change themselves. */
export function useChangeAnnouncement(subject, words) {
  const navigation = useContext(NavigationContext);
  const last = useRef(subject);
  useEffect(() => {
    if (last.current && subject !== last.current) announce(words, navigation);
    last.current = subject;
  }, [subject, words, navigation]);
}

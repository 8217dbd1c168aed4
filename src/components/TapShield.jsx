import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Briefly takes every touch, so that the second half of a double tap does not land on the screen that the first opened. */
export function TapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    up && <View collapsable={false} style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  );
}

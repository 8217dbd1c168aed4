import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollLockContext } from '../scrollLock';

/** Long enough for a scroll to have begun. */
const HOLD_MS = 200;
/** A finger that moves less than this is tapping or holding. */
const SLOP_PX = 6;

/** Calls `onTouch(xPx, yPx, {dragging})` for a tap, a hold or a sideways drag. A drag up or down is left to the page. */
export function TouchArea({ style, onTouch }) {
  const lockScroll = useContext(ScrollLockContext);
  /** Where the finger went down, its hold `timer`, and its `kind`: 'tap', 'drag' or 'scroll'. */
  const finger = useRef({});
  useEffect(() => () => clearTimeout(finger.current.timer), []);

  const tap = () => onTouch(finger.current.locationX, finger.current.locationY, { dragging: false });

  function onDown({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
    finger.current = { locationX, locationY, pageX, pageY, kind: 'tap', timer: setTimeout(tap, HOLD_MS) };
  }

  function onMove({ nativeEvent }) {
    const start = finger.current;
    const [byX, byY] = [nativeEvent.pageX - start.pageX, nativeEvent.pageY - start.pageY];
    if (start.kind === 'tap' && Math.hypot(byX, byY) > SLOP_PX) {
      clearTimeout(start.timer);
      start.kind = Math.abs(byX) > Math.abs(byY) ? 'drag' : 'scroll';
      // Otherwise the page would take over a drag that wanders up or down.
      lockScroll(start.kind === 'drag');
    }
    if (start.kind === 'drag') onTouch(start.locationX + byX, start.locationY + byY, { dragging: true });
  }

  function onEnd() {
    clearTimeout(finger.current.timer);
    lockScroll(false);
  }

  return (
    <View
      testID="chart-touch"
      style={[styles.area, style]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => finger.current.kind !== 'drag'}
      onResponderGrant={onDown}
      onResponderMove={onMove}
      onResponderTerminate={onEnd}
      onResponderRelease={() => {
        onEnd();
        if (finger.current.kind === 'tap') tap();
      }}
    />
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', top: 0, right: 0, touchAction: 'pan-y' } });

import { createContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { TOUCH_PX } from './theme';

const DOUBLE_TAP_MS = 500;
const SHIELD_PX = 1.5 * TOUCH_PX;

/** `({pageX, pageY}) => void`: shields the place of a press. */
export const TapShieldContext = createContext(() => {});

/**
 * Briefly takes touches at the place of the last press, so that the second half of a double tap cannot land on
 * whatever the first put there. The rest of the screen stays live.
 */
export function TapShield({ children }) {
  const [point, setPoint] = useState(null);
  useEffect(() => {
    const timer = point && setTimeout(() => setPoint(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [point]);
  return (
    <TapShieldContext value={setPoint}>
      {children}
      {point && (
        <View
          collapsable={false}
          style={{
            position: 'absolute',
            left: point.pageX - SHIELD_PX / 2,
            top: point.pageY - SHIELD_PX / 2,
            width: SHIELD_PX,
            height: SHIELD_PX,
          }}
          onStartShouldSetResponder={() => true}
        />
      )}
    </TapShieldContext>
  );
}

import { useContext } from 'react';
import { Pressable } from 'react-native';
import { TapShieldContext } from './TapShield';
import { themedStyles, TOUCH_PX } from './theme';

/**
 * Big enough for a thumb, and shows that it is pressed. `filled` is for one with a strong colour of its own.
 * A double tap counts once, unless it is `repeatable`: one that stays put, and is meant to be pressed in quick succession.
 */
export function Touchable({ style, filled = false, repeatable = false, onPress, ...props }) {
  const styles = useStyles();
  const shield = useContext(TapShieldContext);
  const pressedStyle = filled ? styles.faded : styles.pressed;

  function press({ nativeEvent: { pageX, pageY } }) {
    // A press by keyboard or screen reader has no place.
    if (!repeatable && pageX > 0) shield({ pageX, pageY });
    onPress();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      onPress={press}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  target: { minHeight: TOUCH_PX, minWidth: TOUCH_PX, justifyContent: 'center' },
  pressed: { backgroundColor: colors.pressed },
  faded: { opacity: 0.75 },
}));

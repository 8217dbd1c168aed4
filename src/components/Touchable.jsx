import { Pressable } from 'react-native';
import { themedStyles, TOUCH_PX } from './theme';

/** Big enough for a thumb, and shows that it is pressed. `filled` is for one with a strong colour of its own. */
export function Touchable({ style, filled = false, ...props }) {
  const styles = useStyles();
  const pressedStyle = filled ? styles.faded : styles.pressed;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  target: { minHeight: TOUCH_PX, minWidth: TOUCH_PX, justifyContent: 'center' },
  pressed: { backgroundColor: colors.pressed },
  faded: { opacity: 0.75 },
}));

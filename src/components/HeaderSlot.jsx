import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_PX } from './theme';

const SlotContext = createContext(null);

/** Lets anything inside lay a view over the screen's title, where scrolling can neither hide it nor be hidden by it. */
export function HeaderSlotHost({ children }) {
  const [content, setContent] = useState(null);
  return (
    <SlotContext value={setContent}>
      <View style={styles.host}>
        {children}
        {content && <View style={styles.slot}>{content}</View>}
      </View>
    </SlotContext>
  );
}

export function InHeader({ children }) {
  const setContent = useContext(SlotContext);
  useLayoutEffect(() => {
    setContent(children);
    return () => setContent(null);
  }, [setContent, children]);
  return null;
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  // Clear of the Back button.
  slot: { position: 'absolute', top: 0, left: TOUCH_PX + SPACE.xs, right: 0 },
});

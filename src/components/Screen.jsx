import { useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { HeaderSlotHost } from './HeaderSlot';
import { ScrollLockContext } from './scrollLock';
import { Text } from './Text';
import { HEADER_PX, SPACE, themedStyles, useColors } from './theme';

const MAX_CONTENT_PX = 760;

/** The header, with a line of `status` under it, over whatever scrolls. */
export function Frame({ testID, title, onBack, action, status, children }) {
  const styles = useScreenStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View testID={testID} style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <HeaderSlotHost>
        <View style={styles.header}>
          {onBack && <IconButton label="Back" icon="arrow-left" onPress={onBack} />}
          <Text variant="title" role="heading" style={[styles.title, !onBack && styles.inset]}>
            {title}
          </Text>
          {action}
        </View>
        <View style={styles.rule}>{status}</View>
        {children}
      </HeaderSlotHost>
    </View>
  );
}

/** The `refreshControl` for a list or a page. */
export function usePullToRefresh(onRefresh) {
  const colors = useColors();
  const [pulled, setPulled] = useState(false);

  async function onPull() {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={onPull}
        tintColor={colors.pen}
        colors={[colors.pen]}
        progressBackgroundColor={colors.panel}
      />
    )
  );
}

/** A scrolling page. With `onBack` it covers the tab bar, so it keeps clear of the home bar itself. */
export function Screen({ onRefresh, stickyIndex, dense = false, children, ...frame }) {
  const styles = useScreenStyles();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [locked, setLocked] = useState(false);
  return (
    <Frame {...frame}>
      <ScrollLockContext value={setLocked}>
        <ScrollView
          testID="page"
          scrollEnabled={!locked}
          stickyHeaderIndices={stickyIndex === undefined ? undefined : [stickyIndex]}
          contentContainerStyle={[
            styles.content,
            dense && styles.dense,
            frame.onBack && { paddingBottom: SPACE.xl + bottom },
          ]}
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      </ScrollLockContext>
    </Frame>
  );
}

export const useScreenStyles = themedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_PX,
    paddingHorizontal: SPACE.xs,
  },
  rule: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  title: { flex: 1 },
  inset: { paddingLeft: SPACE.s },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_PX,
    alignSelf: 'center',
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xl,
    gap: SPACE.s,
  },
  dense: { paddingBottom: SPACE.s, gap: 6 },
}));

import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame, useScreenStyles } from '../components/Screen';
import { SnapshotRow } from '../components/SnapshotRow';
import { SPACE, TOUCH_PX } from '../components/theme';
import { useSnapshots } from '../stores/hooks';

export function PickSnapshot({ navigation, route }) {
  const styles = useScreenStyles();
  const { bottom } = useSafeAreaInsets();
  const items = useSnapshots(state => state.items);
  const pick = snapshotId => navigation.popTo('tabs', { screen: 'compare', params: { snapshotId } });
  const list = useRef(null);
  // A little of the row before stays in view, to show that the list goes on.
  const scrollTo = ({ nativeEvent }) =>
    list.current.scrollTo({ y: Math.max(0, nativeEvent.layout.y - 2 * TOUCH_PX), animated: false });
  return (
    <Frame title="Pick a snapshot" onBack={() => navigation.goBack()}>
      {/* Every row is built, since rows differ in height and the chosen one's place is not otherwise known. */}
      <ScrollView ref={list} contentContainerStyle={[styles.content, { paddingBottom: SPACE.xl + bottom }]}>
        {items.map(item => {
          const isChosen = item.id === route.params.chosenId;
          return (
            <SnapshotRow
              key={item.id}
              snapshot={item}
              role="radio"
              aria-checked={isChosen}
              icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              onLayout={isChosen ? scrollTo : undefined}
              onPress={() => pick(item.id)}
            />
          );
        })}
      </ScrollView>
    </Frame>
  );
}

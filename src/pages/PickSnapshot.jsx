import { FlatList, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame, useScreenStyles } from '../components/Screen';
import { SnapshotRow, useFixedRow } from '../components/SnapshotRow';
import { HEADER_PX, SPACE } from '../components/theme';
import { useSnapshots } from '../stores/hooks';

export function PickSnapshot({ navigation, route }) {
  const styles = useScreenStyles();
  const { top, bottom } = useSafeAreaInsets();
  const items = useSnapshots(state => state.items);
  const { chosenId } = route.params;
  // Rows of one height, so that the list can open at any of them without building those before.
  const fixed = useFixedRow();
  const pitchPx = fixed.heightPx + SPACE.s;
  const chosenIndex = items.findIndex(({ id }) => id === chosenId);
  // A list too short to scroll would never build the rows before the one that it opens at.
  const isInView = (chosenIndex + 1) * pitchPx < useWindowDimensions().height - top - HEADER_PX;
  const pick = snapshotId => navigation.popTo('tabs', { screen: 'compare', params: { snapshotId } });
  return (
    <Frame title="Pick a snapshot" onBack={() => navigation.goBack()}>
      <FlatList
        data={items}
        windowSize={5}
        initialScrollIndex={isInView ? 0 : chosenIndex - 1}
        getItemLayout={(_, index) => ({ index, length: pitchPx, offset: index * pitchPx })}
        contentContainerStyle={[styles.content, { gap: 0, paddingBottom: SPACE.xl + bottom }]}
        renderItem={({ item }) => (
          <SnapshotRow
            snapshot={item}
            fixed={fixed}
            role="radio"
            aria-checked={item.id === chosenId}
            icon={item.id === chosenId ? 'radiobox-marked' : 'radiobox-blank'}
            onPress={() => pick(item.id)}
          />
        )}
      />
    </Frame>
  );
}

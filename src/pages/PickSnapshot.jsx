import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame, useScreenStyles } from '../components/Screen';
import { SnapshotRow } from '../components/SnapshotRow';
import { SPACE } from '../components/theme';
import { useSnapshots } from '../stores/hooks';

export function PickSnapshot({ navigation, route }) {
  const styles = useScreenStyles();
  const { bottom } = useSafeAreaInsets();
  const items = useSnapshots(state => state.items);
  const pick = snapshotId => navigation.popTo('tabs', { screen: 'compare', params: { snapshotId } });
  return (
    <Frame title="Pick a snapshot" onBack={() => navigation.goBack()}>
      <FlatList
        data={items}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom: SPACE.xl + bottom }]}
        renderItem={({ item }) => (
          <SnapshotRow
            snapshot={item}
            role="radio"
            aria-checked={item.id === route.params.chosenId}
            icon={item.id === route.params.chosenId ? 'radiobox-marked' : 'radiobox-blank'}
            onPress={() => pick(item.id)}
          />
        )}
      />
    </Frame>
  );
}

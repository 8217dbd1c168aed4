import { memo, useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/Notice';
import { RenameDialog } from '../components/RenameDialog';
import { Frame, useScreenStyles } from '../components/Screen';
import { SnapshotRow } from '../components/SnapshotRow';
import { SwipeRow } from '../components/SwipeRow';
import { Text } from '../components/Text';
import { useTextScale } from '../components/theme';
import { useServices, useSnapshots } from '../stores/hooks';
import { storageFailure } from '../stores/toast';
import { SavedProblem } from './parts/SavedProblem';

export const NO_SNAPSHOTS = 'Save a snapshot from the dashboard to compare later';

/** Room to scroll the last row clear of the Undo bar. */
const UNDO_BAR_PX = 64;

const ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

const ListItem = memo(function ListItem({ snapshot, onOpen, onRename, onDelete }) {
  return (
    <SwipeRow testID={`swipe-${snapshot.id}`} onDelete={() => onDelete(snapshot)}>
      <SnapshotRow
        snapshot={snapshot}
        icon="chevron-right"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          (nativeEvent.actionName === 'delete' ? onDelete : onRename)(snapshot)
        }
        onPress={() => onOpen(snapshot)}
        onLongPress={() => onRename(snapshot)}
      />
    </SwipeRow>
  );
});

/** Resolves to whether the snapshot went. */
function useDelete() {
  const { snapshots, toast } = useServices();
  return useCallback(
    async ({ id }) => {
      try {
        await snapshots.remove(id);
        return true;
      } catch {
        toast.show(storageFailure('Snapshot not deleted'));
        return false;
      }
    },
    [snapshots, toast],
  );
}

export function Snapshots({ navigation }) {
  const styles = useScreenStyles();
  const { snapshots } = useServices();
  const items = useSnapshots(state => state.items);
  const problem = useSnapshots(state => state.problem);
  const paddingBottom = UNDO_BAR_PX * useTextScale();
  const [renaming, setRenaming] = useState(null);
  const onOpen = useCallback(({ id }) => navigation.navigate('snapshot', { id }), [navigation]);
  const onDelete = useDelete();

  function rename(typed) {
    // Cleared first, so that a second failure is announced too.
    setRenaming({ ...renaming, error: null });
    snapshots.rename(renaming.id, typed).then(
      () => setRenaming(null),
      () => setRenaming({ ...renaming, error: storageFailure('Label not saved') }),
    );
  }

  return (
    <Frame title="Snapshots">
      <FlatList
        testID="snapshots"
        data={items}
        windowSize={5}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item }) => (
          <ListItem snapshot={item} onOpen={onOpen} onRename={setRenaming} onDelete={onDelete} />
        )}
        ListHeaderComponent={
          <>
            <SavedProblem what="snapshots" problem={problem} />
            {items.length > 0 && (
              <Text variant="small" tone="muted">
                Swipe left to delete. Press and hold to rename.
              </Text>
            )}
          </>
        }
        ListEmptyComponent={<EmptyState icon="bookmark-outline" message={NO_SNAPSHOTS} />}
      />
      {renaming && (
        <RenameDialog
          label={renaming.label}
          error={renaming.error}
          onSave={rename}
          onCancel={() => setRenaming(null)}
        />
      )}
    </Frame>
  );
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../components/theme';
import { Toast } from '../../components/Toast';
import { useServices, useSnapshots, useToast } from '../../stores/hooks';
import { MAX_SNAPSHOTS } from '../../stores/snapshots';
import { storageFailure } from '../../stores/toast';
import { SECOND_MS } from '../../utils/time';

const UNDO_MS = 10 * SECOND_MS;

/** Stays for a while after the last deletion or attempt, and covers every deletion made meanwhile. */
function UndoOffer({ deleted }) {
  const { snapshots, toast } = useServices();
  const [attempts, setAttempts] = useState(0);
  useEffect(() => {
    const timer = setTimeout(snapshots.forgetDeleted, UNDO_MS);
    return () => clearTimeout(timer);
  }, [snapshots, deleted, attempts]);

  async function onPress() {
    setAttempts(attempts + 1);
    try {
      await snapshots.undo();
      if (snapshots.store.getState().deleted.length > 0)
        toast.show(`Not restored: you already have ${MAX_SNAPSHOTS} snapshots.`);
    } catch {
      toast.show(storageFailure('Snapshot not restored'));
    }
  }

  const message = deleted.length === 1 ? 'Snapshot deleted' : `${deleted.length} snapshots deleted`;
  return <Toast message={message} action={{ label: 'Undo', onPress }} />;
}

/** Undo has a place of its own, so that no other message takes it away. */
export function Toasts({ bottomPx }) {
  const message = useToast(state => state.message);
  const waiting = useSnapshots(state => state.waiting);
  const deleted = useSnapshots(state => state.deleted);
  const { bottom, left, right } = useSafeAreaInsets();
  const clearance = { bottom: bottomPx + bottom + SPACE.s, left: left + SPACE.m, right: right + SPACE.m };
  return (
    <View testID="toasts" style={[styles.toasts, clearance]}>
      {message && <Toast message={message} />}
      {waiting && <Toast message="Saving when the refresh ends…" />}
      {deleted.length > 0 && <UndoOffer deleted={deleted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toasts: { position: 'absolute', gap: SPACE.xs, pointerEvents: 'box-none' },
});

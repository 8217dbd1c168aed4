import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { valueIn } from '../../stores/conditions';
import { FEED_IDS, FEEDS } from '../../stores/feeds';
import { useServices, useSnapshots } from '../../stores/hooks';
import { MAX_SNAPSHOTS } from '../../stores/snapshots';
import { storageFailure } from '../../stores/toast';

function describeSaved(snapshot) {
  const values = FEED_IDS.map(id => valueIn(FEEDS[id], snapshot));
  const flaws = Object.entries({
    missing: values.filter(value => !value).length,
    stale: values.filter(value => value?.stale).length,
  })
    .filter(([, count]) => count > 0)
    .map(([flaw, count]) => `${count} ${count === 1 ? 'value' : 'values'} ${flaw}`);
  return flaws.length > 0 ? `Snapshot saved, with ${flaws.join(' and ')}` : 'Snapshot saved';
}

export function SaveSnapshot() {
  const navigation = useNavigation();
  const { snapshots, toast } = useServices();
  const waiting = useSnapshots(state => state.waiting);
  const [full, setFull] = useState(false);

  async function save() {
    try {
      const { snapshot, refused } = await snapshots.save();
      if (refused === 'full') setFull(true);
      else toast.show(refused ? 'There are no readings to save yet.' : describeSaved(snapshot));
    } catch {
      toast.show(storageFailure('Snapshot not saved'));
    }
  }

  function openList() {
    setFull(false);
    navigation.navigate('snapshots');
  }

  return (
    <>
      <IconButton
        captioned
        busy={waiting}
        label="Save snapshot"
        icon="bookmark-plus-outline"
        onPress={save}
      />
      {full && (
        <Dialog
          title="Snapshots are full"
          confirmLabel="Open Snapshots"
          onConfirm={openList}
          onCancel={() => setFull(false)}
        >
          <Text>You can keep {MAX_SNAPSHOTS} snapshots. Delete old ones to save another.</Text>
        </Dialog>
      )}
    </>
  );
}

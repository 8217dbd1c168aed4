import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useServices } from '../../stores/hooks';
import { MAX_SNAPSHOTS } from '../../stores/snapshots';
import { storageFailure } from '../../stores/toast';

export function SaveSnapshot({ hasData, style }) {
  const navigation = useNavigation();
  const { snapshots, toast } = useServices();
  const [full, setFull] = useState(false);

  async function save() {
    try {
      if (!hasData) toast.show('There are no readings to save yet.');
      else if (await snapshots.save()) toast.show('Snapshot saved');
      else setFull(true);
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
      <Button label="Save snapshot" icon="bookmark-plus-outline" style={style} onPress={save} />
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

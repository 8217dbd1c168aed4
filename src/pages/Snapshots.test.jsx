import { fireEvent, screen } from '@testing-library/react-native';
import { actOn, openApp, press, swipeAway, tap, textOf, wait } from '../../test/openApp';
import { withFakeClock } from '../../test/openStores';
import { MINUTE_MS } from '../utils/time';

withFakeClock();

const row = () => screen.getByTestId('snapshot-row');

async function withOneSnapshot() {
  const app = await openApp();
  await press('Save snapshot');
  await tap('tab-snapshots');
  return app;
}

test('a snapshot shows a dash for nothing, and marks what was already stale', async () => {
  const app = await openApp({ grid: { gasGWh: () => null, mix: () => null } });
  await app.setConnected(false);
  await wait(6 * MINUTE_MS);
  await press('Save snapshot');
  await tap('tab-snapshots');
  await tap('snapshot-row');
  expect(['gas', 'generation', 'frequency', 'demand'].map(id => textOf(`saved-${id}`))).toEqual([
    'Gas storage –',
    'Low-carbon share –',
    'Frequency 49.750 Hz as of 18:00 Stale',
    'Demand 24.0 GW as of 18:00',
  ]);
});

test('a screen reader can rename and delete, and a label stops at 40 characters', async () => {
  await withOneSnapshot();
  await actOn(row(), 'rename');
  await fireEvent.changeText(screen.getByLabelText('Label'), ` ${'🌬️'.repeat(45)}`);
  expect(textOf()).toContain('40 of 40 characters');
  await press('Save');
  expect(screen.getByText('🌬️'.repeat(40))).toBeOnTheScreen();
  await actOn(row(), 'delete');
  expect(screen.queryByTestId('snapshot-row')).toBeNull();
});

test('when storage fails, saving, deleting, undoing and renaming say so and lose nothing', async () => {
  const app = await withOneSnapshot();
  await swipeAway(row());
  app.storage.failWrites = true;
  await press('Undo');
  expect(textOf()).toContain('Snapshot not restored');
  app.storage.failWrites = false;
  await press('Undo');

  app.storage.failWrites = true;
  await swipeAway(row());
  expect(textOf()).toContain('Snapshot not deleted');
  await tap('tab-dashboard');
  await press('Save snapshot');
  expect(textOf()).toContain('Snapshot not saved. This phone’s storage is full');
  await tap('tab-snapshots');
  await actOn(row(), 'rename');
  await fireEvent.changeText(screen.getByLabelText('Label'), 'Calm');
  await press('Save');
  expect(textOf()).toContain('Label not saved');
  app.storage.failWrites = false;
  await press('Save');
  expect(textOf(row())).toBe('Calm 14 Oct 2026, 18:00');
});

test('the 201st save prompts to delete old ones', async () => {
  const app = await withOneSnapshot();
  const stored = JSON.parse(app.storage.values.get('snapshots'));
  const items = Array.from({ length: 200 }, (_, i) => ({ ...stored.items[0], id: `s${i}` }));
  app.storage.values.set('snapshots', JSON.stringify({ ...stored, items }));
  await app.restart();
  await press('Save snapshot');
  expect(textOf()).toContain('You can keep 200 snapshots. Delete old ones to save another.');
  await press('Open Snapshots');
  expect(screen.getAllByTestId('snapshot-row').length).toBeGreaterThan(0);
  expect(JSON.parse(app.storage.values.get('snapshots')).items).toEqual(items);
});

test('damaged snapshots are reported on their tab', async () => {
  const app = await withOneSnapshot();
  app.storage.values.set('snapshots', '{"vers');
  await app.restart();
  await tap('tab-snapshots');
  expect(textOf()).toMatch(/snapshots are partly or wholly damaged.*set aside/);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { actOn, announced, openApp, press, swipeAway, tap, textOf, wait } from '../../test/openApp';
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
  expect(textOf('toasts')).toBe('Snapshot saved, with 2 values missing and 1 value stale');
  await tap('tab-snapshots');
  await tap('snapshot-row');
  expect(['gas', 'generation', 'frequency', 'demand'].map(id => textOf(`saved-${id}`))).toEqual([
    'Gas storage –',
    'Low-carbon share –',
    'Frequency 49.750 Hz as of 18:00:30 Stale',
    'Demand 24.0 GW as of 18:00',
  ]);
});

test('a screen reader can rename and delete, and a label stops at 40 characters', async () => {
  await withOneSnapshot();
  await actOn(row(), 'rename');
  await fireEvent.changeText(screen.getByLabelText('Label'), '🌬️'.repeat(45));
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
  expect(announced().at(-1)).toMatch(/^Label not saved/);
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

test('one Undo covers every deletion made while it is on offer, and a save does not take it away', async () => {
  const app = await withOneSnapshot();
  const ids = () => JSON.parse(app.storage.values.get('snapshots')).items.map(item => item.id);
  const save = async () => {
    await tap('tab-dashboard');
    await press('Save snapshot');
    await tap('tab-snapshots');
  };
  await save();
  const before = ids();
  for (let i = 0; i < 2; i++) {
    await swipeAway(screen.getAllByTestId('snapshot-row')[0]);
    await wait(7000);
  }
  await save();
  expect(textOf('toasts')).toBe('Snapshot saved 2 snapshots deleted Undo');
  await press('Undo');
  expect(ids().slice(1)).toEqual(before);

  await swipeAway(screen.getAllByTestId('snapshot-row')[0]);
  await wait(10_000);
  expect(textOf('toasts')).toBe('');
});

test('saving while feeds load waits for them, and keeps today’s values', async () => {
  const app = await openApp();
  app.grid.demandMW = () => 31000;
  app.feed.setFault({ delayMs: 3000 });
  await app.restart({ afterMs: 24 * 60 * MINUTE_MS });
  await press('Save snapshot');
  expect(textOf('toasts')).toBe('Saving when the refresh ends…');
  await wait(3000);
  expect(textOf('toasts')).toBe('Snapshot saved');
  await tap('tab-snapshots');
  await tap('snapshot-row');
  expect(textOf('saved-demand')).toBe('Demand 31.0 GW as of 18:00');
});

test('typing at the start of a full label loses nothing, and an invisible label is blank', async () => {
  await withOneSnapshot();
  await actOn(row(), 'rename');
  const full = 'abcdefghij'.repeat(4);
  for (const typed of [full, `X${full}`]) await fireEvent.changeText(screen.getByLabelText('Label'), typed);
  expect(screen.getByLabelText('Label').props.value).toBe(full);
  await fireEvent.changeText(screen.getByLabelText('Label'), '\u200b\u3164');
  await press('Save');
  expect(textOf(row())).toBe('14 Oct 2026, 18:00');
});

test('a snapshot’s mix has its time, and says that it is estimated and was stale', async () => {
  const app = await openApp();
  await app.setConnected(false);
  await app.restart({ afterMs: 50 * MINUTE_MS });
  await press('Save snapshot');
  await tap('tab-snapshots');
  await tap('snapshot-row');
  expect(textOf('saved-mix')).toMatch(/^Generation mix as of 18:00 estimated Stale Wind 10,000 MW/);
});

test('a save says so for as long as it waits, and waits through the background for the refresh to be made again', async () => {
  const app = await openApp();
  app.grid.demandMW = () => 31000;
  app.feed.setFault({ delayMs: 12_000 });
  await app.restart({ afterMs: 24 * 60 * MINUTE_MS });
  await press('Save snapshot');
  await wait(8000);
  expect(screen.getByLabelText('Save snapshot')).toBeBusy();
  await app.setAppState('background');
  await wait(MINUTE_MS);
  await app.setAppState('active');
  expect([textOf('toasts'), app.storage.values.has('snapshots')]).toEqual([
    'Saving when the refresh ends…',
    false,
  ]);
  await wait(12_000);
  expect(JSON.parse(app.storage.values.get('snapshots')).items).toMatchObject([{ demandGW: 31 }]);
});

test('an Undo that fails stays on offer for another 10 s', async () => {
  const app = await withOneSnapshot();
  await swipeAway(row());
  await wait(8000);
  app.storage.failWrites = true;
  await press('Undo');
  await wait(8000);
  expect(textOf('toasts')).toBe('Snapshot deleted Undo');
  await wait(2000);
  expect(textOf('toasts')).toBe('');
});

test('a label is trimmed when it is saved, and not while it is typed', async () => {
  await withOneSnapshot();
  await actOn(row(), 'rename');
  for (const typed of ['Windy night', ' night', 'Calm night', ' Calm night ']) {
    await fireEvent.changeText(screen.getByLabelText('Label'), typed);
    expect(screen.getByLabelText('Label').props.value).toBe(typed);
  }
  await press('Save');
  expect(screen.getByText('Calm night', { normalizer: text => text })).toBeOnTheScreen();
});

import fc from 'fast-check';
import { openStores, pass, withFakeClock } from '../../test/openStores';

withFakeClock();

const idsOf = app => app.snapshots.store.getState().items.map(item => item.id);

async function saveMany(app, count) {
  for (let i = 0; i < count; i++) {
    await pass(1000);
    await app.snapshots.save();
  }
  await pass(1000);
}

test('repeated taps on Save make one snapshot', async () => {
  const app = await openStores();
  await Promise.all([app.snapshots.save(), app.snapshots.save()]);
  await pass(300);
  await app.snapshots.save();
  expect(idsOf(app)).toHaveLength(1);
});

test('undo restores every deletion to its place, once, even after another save', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(4), { minLength: 1 }), async places => {
      const app = await openStores();
      await saveMany(app, 5);
      const before = idsOf(app);
      await Promise.all(places.map(place => app.snapshots.remove(before[place])));
      await saveMany(app, 1);
      await Promise.all([app.snapshots.undo(), app.snapshots.undo()]);
      expect(idsOf(await app.restart({ connected: false })).slice(1)).toEqual(before);
      jest.clearAllTimers();
    }),
    { numRuns: 20 },
  );
});

test('neither a save nor an undo goes past 200', async () => {
  const app = await openStores();
  await saveMany(app, 200);
  expect(await app.snapshots.save()).toEqual({ refused: 'full' });
  for (const id of idsOf(app).slice(5, 7)) await app.snapshots.remove(id);
  await saveMany(app, 1);
  await app.snapshots.undo();
  expect([idsOf(app).length, app.snapshots.store.getState().deleted.length]).toEqual([200, 1]);
});

test('a snapshot keeps which values were estimates', async () => {
  const { snapshot } = await (await openStores()).snapshots.save();
  expect(snapshot.estimated).toEqual(['carbonG', 'lowCarbonPct']);
});

test('an undo made while a deletion is being written restores it too', async () => {
  const app = await openStores();
  await saveMany(app, 3);
  const before = idsOf(app);
  await app.snapshots.remove(before[0]);
  await Promise.all([app.snapshots.remove(before[1]), app.snapshots.undo()]);
  expect([idsOf(app), app.snapshots.store.getState().deleted]).toEqual([before, []]);
});

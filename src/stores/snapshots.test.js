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

test('undo restores the same id and place, once, even after another save', async () => {
  const app = await openStores();
  await saveMany(app, 3);
  const before = idsOf(app);
  const [undo, second] = await Promise.all([
    app.snapshots.remove(before[1]),
    app.snapshots.remove(before[1]),
  ]);
  await saveMany(app, 1);
  await Promise.all([undo(), undo()]);
  expect(second).toBeNull();
  expect(idsOf(await app.restart()).slice(1)).toEqual(before);
});

test('neither a save nor an undo goes past 200', async () => {
  const app = await openStores();
  await saveMany(app, 200);
  expect(await app.snapshots.save()).toBe(false);
  const undo = await app.snapshots.remove(idsOf(app)[5]);
  await saveMany(app, 1);
  expect([await undo(), idsOf(app).length]).toEqual([false, 200]);
});

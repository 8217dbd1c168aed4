import { decodeChunk } from '../src/stores/cache/format';
import { valueIn } from '../src/stores/conditions';
import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { findExcursions } from '../src/utils/excursions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import { tilesWith } from './feedLists';
import { createMemoryStorage } from './memoryStorage';
import { lastMs, openStores, pass, withFakeClock } from './openStores';

withFakeClock();

const TODAY = 'cache/frequency/2026-10-14';
const itemsOf = app => app.snapshots.store.getState().items;
const shownTiles = ({ settings }) =>
  settings.store.getState().tiles.flatMap(tile => (tile.visible ? tile.tileId : []));
const setAside = app =>
  Object.entries(app.storage.contents())
    .filter(([key]) => key.startsWith('set-aside/'))
    .map(([, text]) => text);

/** A summary's `unusual` points at whole days, whose slots outside the range may differ. */
function dayFigures(app) {
  const summary = app.summary('frequency', 'milliHz', lastMs(DAY_MS));
  return { ...summary, unusual: findExcursions(summary) };
}

async function usedApp() {
  const app = await openStores();
  await app.settings.change({ demandUnit: 'MW' });
  await app.snapshots.save();
  await app.visit('frequency', DAY_MS);
  await pass(1000);
  return app;
}

const DAMAGE = [
  ['corrupt', text => text.slice(0, -20)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['of the wrong shape', () => '{"version":1,"items":7,"columns":[],"latest":{},"tiles":{},"rows":1}'],
  ['of a newer version', text => text.replace(/"version":\d/, '"version":99')],
];

describe.each(DAMAGE)('a value that is %s', (kind, damage) => {
  test('in the cache is missing, and is fetched again', async () => {
    const app = await usedApp();
    const expected = dayFigures(app);
    const { settings, snapshots } = app.storage.contents();
    for (const [key, text] of app.storage.values)
      if (key.startsWith('cache/')) app.storage.values.set(key, damage(text));

    const offline = await app.restart({ connected: false });
    await offline.cache.read('frequency', lastMs(DAY_MS));
    expect([
      offline.cache.statusOf('frequency').latest,
      offline.summary('frequency', 'milliHz', lastMs(DAY_MS)),
    ]).toEqual([null, null]);
    const online = await offline.restart();
    await online.visit('frequency', DAY_MS);
    expect(dayFigures(online)).toEqual(expected);
    expect(online.cache.statusOf('generation').latest).toEqual(app.cache.statusOf('generation').latest);
    expect(online.storage.contents()).toMatchObject({ settings, snapshots });
  });

  test.each(['snapshots', 'settings'])(
    'in %s is reported, and set aside before anything replaces it',
    async key => {
      const app = await usedApp();
      const damaged = damage(app.storage.values.get(key));
      app.storage.values.set(key, damaged);
      const reopened = await app.restart();
      expect(reopened[key].store.getState().problem).toBe(kind.includes('newer') ? 'newer' : 'damaged');
      await reopened.snapshots.save();
      expect(setAside(reopened)).toEqual([damaged]);
      expect((await reopened.restart())[key].store.getState().problem).toBeNull();
    },
  );
});

test.each(['"50000"', '0', '99999', '50000.5', 'true', '{}', '[]'])(
  'a day holding %s is refused whole',
  async value => {
    const text = (await usedApp()).storage.values.get(TODAY);
    const decode = stored => decodeChunk(FEEDS.frequency, Date.parse('2026-10-14'), stored);
    expect(decode(text)).not.toBeNull();
    expect(decode(text.replace(/,(49|50)\d{3},/, `,${value},`))).toBeNull();
  },
);

test('the good snapshots beside a damaged one still open', async () => {
  const app = await usedApp();
  const stored = JSON.parse(app.storage.values.get('snapshots'));
  const text = JSON.stringify({
    ...stored,
    items: [{ ...stored.items[0], id: 'bad', carbonG: 'high' }, null, ...stored.items],
  });
  app.storage.values.set('snapshots', text);
  const reopened = await app.restart();
  expect(itemsOf(reopened)).toEqual(stored.items);
  await reopened.snapshots.remove(stored.items[0].id);
  expect(setAside(reopened)).toEqual([text]);
});

test('after a failed read nothing of the user’s is overwritten, and it returns when reads work', async () => {
  const app = await usedApp();
  const { settings, snapshots } = app.storage.contents();
  app.storage.failReads = true;
  const blind = await app.restart();
  expect(blind.cache.statusOf('frequency').latest).toEqual(app.cache.statusOf('frequency').latest);
  expect([blind.snapshots.store.getState().problem, blind.cache.store.getState().storageProblem]).toEqual([
    'read',
    'read',
  ]);
  await expect(blind.snapshots.save()).rejects.toThrow();
  expect(blind.storage.contents()).toMatchObject({ settings, snapshots });

  app.storage.failReads = false;
  await blind.snapshots.save();
  await blind.settings.change({ refreshMinutes: 15 });
  expect(itemsOf(blind)).toHaveLength(2);
  expect(blind.settings.store.getState()).toMatchObject({
    demandUnit: 'MW',
    refreshMinutes: 15,
    problem: null,
  });
});

test('a tile hidden or moved while the settings could not be read changes the saved layout, not the default', async () => {
  const app = await usedApp();
  await app.settings.moveTile('gas', 0);
  await app.settings.showTile('carbon', false);
  app.storage.failReads = true;
  const blind = await app.restart();
  await blind.settings.showTile('price', false);
  app.storage.failReads = false;
  await blind.settings.moveTile('frequency', 0);
  for (const each of [blind, await blind.restart()])
    expect(shownTiles(each)).toEqual(tilesWith(['frequency', 'gas'], ['carbon', 'price']));
});

test('an unknown or repeated tile is set aside, and the rest of the layout stays', async () => {
  const tiles = ['gas', 'tides', 'price', 'gas'].map(tileId => ({ tileId, visible: tileId !== 'price' }));
  const text = JSON.stringify({ version: 1, tiles });
  const app = await openStores({ storage: createMemoryStorage({ settings: text }) });
  expect(shownTiles(app)).toEqual(tilesWith(['gas'], ['price']));
  expect(setAside(app)).toEqual([text]);
});

test('a day or a status that cannot be read is not overwritten, and new readings join the day once it can be', async () => {
  const app = await usedApp();
  const before = app.storage.contents();
  app.storage.failReads = true;
  app.providers.on('gas', { status: 500 });
  const blind = await app.restart();
  await pass(6 * MINUTE_MS);
  expect(blind.storage.contents()).toMatchObject({
    [TODAY]: before[TODAY],
    'cache/gas': before['cache/gas'],
  });

  app.storage.failReads = false;
  await blind.cache.read('frequency', lastMs(HOUR_MS));
  const reopened = await blind.restart({ connected: false });
  await reopened.cache.read('frequency', lastMs(DAY_MS));
  expect(reopened.summary('frequency', 'milliHz', lastMs(12 * HOUR_MS)).count).toBe(12 * 240 - 2);
});

test.each([
  ['nothing', 0],
  ['only small values', 10_000],
])(
  'while storage takes %s, an hour does not serialise the unsaved month again and again',
  async (_, limit) => {
    const app = await usedApp();
    const { setMany } = app.storage;
    let bytes = 0;
    app.storage.setMany = async batch => {
      const size = Object.values(batch).join('').length;
      bytes += size;
      if (size > limit) throw new Error('Disk full');
      return setMany(batch);
    };
    await app.visit('frequency', 30 * DAY_MS);
    bytes = 0;
    await pass(HOUR_MS);
    expect(bytes).toBeLessThan(5_000_000);
    expect(app.cache.store.getState().storageProblem).toBe('write');

    app.storage.setMany = setMany;
    await pass(5 * MINUTE_MS);
    expect([...app.storage.values.keys()].filter(key => key.startsWith('cache/frequency/'))).toHaveLength(31);
  },
);

test('on a full disk fresh values still show, and are saved once there is room', async () => {
  const app = await usedApp();
  const before = app.storage.contents();
  app.storage.failWrites = true;
  await pass(10 * MINUTE_MS);
  expect(Date.now() - app.cache.statusOf('frequency').latest.timeMs).toBeLessThan(3 * MINUTE_MS);
  expect(app.cache.store.getState().storageProblem).toBe('write');
  await expect(app.snapshots.save()).rejects.toThrow();
  await expect(app.snapshots.remove(itemsOf(app)[0].id)).rejects.toThrow();
  await app.settings.change({ refreshMinutes: 30 });
  expect(app.toast.store.getState().message).toMatch(/Settings not saved.*storage is full/);
  expect([itemsOf(app).length, app.storage.contents()]).toEqual([1, before]);

  app.storage.failWrites = false;
  await app.manual.retry('gas');
  const reopened = await app.restart({ connected: false });
  await reopened.cache.read('frequency', lastMs(HOUR_MS));
  expect(app.cache.store.getState().storageProblem).toBeNull();
  expect(reopened.summary('frequency', 'milliHz', lastMs(HOUR_MS))).toEqual(
    app.summary('frequency', 'milliHz', lastMs(HOUR_MS)),
  );
});

test('killed between any two writes, the app reopens with whole snapshots and completes its history', async () => {
  const storage = createMemoryStorage();
  const moments = [];
  const app = await openStores({ storage });
  await app.snapshots.save();
  const [first] = itemsOf(app);
  storage.onChange = () => moments.push(storage.contents());
  await app.visit('frequency', DAY_MS);
  await pass(5 * MINUTE_MS);
  await app.snapshots.save();
  await app.settings.change({ demandUnit: 'MW' });
  const expected = dayFigures(app);
  await app.clearCache();
  app.setForeground(false);

  expect(moments.length).toBeGreaterThan(6);
  for (const contents of moments) {
    const reopened = await openStores({ storage: createMemoryStorage(contents) });
    await reopened.visit('frequency', DAY_MS);
    expect(dayFigures(reopened)).toEqual(expected);
    expect(itemsOf(reopened).at(-1)).toEqual(first);
    expect([reopened.snapshots, reopened.settings].map(saved => saved.store.getState().problem)).toEqual([
      null,
      null,
    ]);
  }
});

test('a setting, tile or metric that stored data predates takes its default, and is no damage', async () => {
  const app = await usedApp();
  const edit = (key, change) => {
    const stored = JSON.parse(app.storage.values.get(key));
    change(stored);
    app.storage.values.set(key, JSON.stringify(stored));
  };
  edit('settings', settings => {
    delete settings.refreshMinutes;
    settings.tiles = [{ tileId: 'gas', visible: false }];
  });
  edit('snapshots', ({ items: [snapshot] }) => delete snapshot.gasGWh && delete snapshot.asOf.gasGWh);

  const reopened = await app.restart();
  const settings = reopened.settings.store.getState();
  expect(settings).toMatchObject({ demandUnit: 'MW', refreshMinutes: 5, problem: null });
  expect(settings.tiles.map(({ tileId, visible }) => visible && tileId)).toEqual([
    false,
    ...FEED_IDS.filter(id => id !== 'gas'),
  ]);
  expect(reopened.snapshots.store.getState().problem).toBeNull();
  expect(FEED_IDS.filter(id => !valueIn(FEEDS[id], itemsOf(reopened)[0]))).toEqual(['gas']);
});

test('a value that changes while it is being written is saved too', async () => {
  const app = await usedApp();
  const { setMany } = app.storage;
  app.storage.setMany = batch => new Promise(done => setTimeout(done, 100)).then(() => setMany(batch));
  app.cache.setStatus('gas', { lastError: 'first' });
  await pass(50);
  app.cache.setStatus('gas', { lastError: 'second' });
  await pass(500);
  expect(JSON.parse(app.storage.values.get('cache/gas')).lastError).toBe('second');
});

test('a read that lands after a clear brings nothing back', async () => {
  const app = await (await usedApp()).restart({ connected: false });
  const { getMany } = app.storage;
  app.storage.getMany = keys =>
    getMany(keys).then(texts => new Promise(done => setTimeout(done, 100, texts)));
  app.cache.read('frequency', lastMs(DAY_MS));
  await pass(50);
  await app.clearCache();
  await pass(500);
  expect(app.summary('frequency', 'milliHz', lastMs(DAY_MS))).toBeNull();
});

import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { notFinal } from '../src/stores/cache/needs';
import { FEEDS, withPartner } from '../src/stores/feeds';
import { HOUR_MS, MINUTE_MS } from '../src/utils/time';
import { createFakeProviders } from './fakeProviders';
import { tilesWith } from './feedLists';
import format1 from './format-1.json';
import format2 from './format-2.json';
import format3 from './format-3.json';
import { createMemoryStorage } from './memoryStorage';
import { lastMs, openStores, pass, withFakeClock } from './openStores';

withFakeClock();

// Each file is storage as a release wrote it, from sample data. Never regenerate one: every later version must open it.
test.each([
  [1, format1],
  [2, format2],
  [3, format3],
])('data stored in format %i opens whole', async (_, stored) => {
  const app = await openStores({ storage: createMemoryStorage(stored), connected: false });

  const settings = app.settings.store.getState();
  expect(settings).toMatchObject({
    demandUnit: 'MW',
    refreshMinutes: 15,
    disclaimerAccepted: true,
    problem: null,
  });
  expect(settings.tiles.filter(tile => tile.visible).map(tile => tile.tileId)).toEqual(
    tilesWith(['gas'], ['price']),
  );

  expect(app.snapshots.store.getState()).toMatchObject({
    problem: null,
    items: [
      {
        label: 'Windy night',
        createdAt: '2026-10-14T17:00:30Z',
        demandGW: 24,
        frequencyHz: 50.01,
        carbonG: 127,
        lowCarbonPct: 75,
        priceGBP: -5.25,
        gasGWh: 9000,
        netImportMW: 1100,
        mix: { wind: 10000, gas: 6000 },
        asOf: { demandGW: '2026-10-14T16:00:00Z' },
      },
    ],
  });

  const day = lastMs(24 * HOUR_MS);
  const expected = [
    ['frequency', 'milliHz', 49412],
    ['demand', 'mw', 24000],
    ['carbon', 'grams', 120],
    ['generation', 'solar', 2000],
    ['interconnectors', values => values['FR|IFA'], -800],
    ['price', 'pence', -525],
    ['gas', 'gwh', 9000],
  ];
  for (const [feedId, column, lowest] of expected) {
    for (const id of withPartner(feedId)) await app.cache.read(id, day);
    expect(app.summary(feedId, column, day).min.value).toBe(lowest);
    expect(app.cache.statusOf(feedId).latest).not.toBeNull();
  }
});

test('a hole that format 1 had settled heals, and its generation follows NESO again', async () => {
  const today = JSON.parse(format1['cache/frequency/2026-10-14']);
  const settled = { ...today, fetched: [[today.startMs, today.fetched[0][1]]] };
  const storage = createMemoryStorage({ ...format1, 'cache/frequency/2026-10-14': JSON.stringify(settled) });
  const providers = createFakeProviders({
    grid: { ...fixedGrid, mix: () => ({ ...fixedGrid.mix(), solar: 2500 }) },
  });
  const app = await openStores({ storage, providers });
  for (const feedId of ['frequency', 'generation']) await app.visit(feedId, 12 * HOUR_MS);
  expect(app.summary('frequency', 'milliHz', lastMs(12 * HOUR_MS)).count).toBe(12 * 240 - 1);
  expect(app.summary('generation', 'solar', lastMs(12 * HOUR_MS))).toMatchObject({ mean: 2500, count: 23 });
  expect(app.summary('generation', 'wind', lastMs(12 * HOUR_MS)).mean).toBe(10000);
});

describe.each([
  [1, format1],
  [2, format2],
])('what format %i cached', (_, stored) => {
  const open = async options => openStores({ storage: createMemoryStorage(stored), ...options });

  test('keeps its forecast mark, and the mix its estimates once', async () => {
    const { cache } = await open({ connected: false });
    expect(cache.statusOf('carbon').latest.values).toEqual({ grams: 127, forecast: 1 });
    expect(cache.statusOf('generation').latest.values).toMatchObject({ wind: 10000, hasEstimates: 1 });
  });

  test('of half hours is judged again when next opened', async () => {
    const providers = createFakeProviders({
      grid: { ...fixedGrid, demandMW: timeMs => (timeMs % HOUR_MS ? 12 : 25000) },
    });
    const app = await open({ providers });
    await app.visit('demand', 24 * HOUR_MS);
    expect(app.summary('demand', 'mw', lastMs(24 * HOUR_MS))).toMatchObject({ mean: 25000, count: 23 });
  });

  test('of frequency is final, but for its last ten minutes', async () => {
    const app = await open({ connected: false });
    await app.cache.read('frequency', lastMs(HOUR_MS));
    const settled = { fromMs: Date.now() - 59 * MINUTE_MS, toMs: Date.now() - 11 * MINUTE_MS };
    expect(notFinal(FEEDS.frequency, app.cache.chunksOf('frequency'), settled, Date.now())).toEqual([]);
  });
});

test('format 1’s working copy of the estimates is removed', async () => {
  const storage = createMemoryStorage({ ...format1, 'cache/notes/embedded': '{"version":1}' });
  await openStores({ storage });
  await pass();
  expect(storage.values.has('cache/notes/embedded')).toBe(false);
});

import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { HOUR_MS } from '../src/utils/time';
import { createFakeProviders } from './fakeProviders';
import stored from './format-1.json';
import { createMemoryStorage } from './memoryStorage';
import { lastMs, openStores, withFakeClock } from './openStores';

withFakeClock();

// format-1.json is storage as version 1.0 wrote it, from sample data. Never regenerate it: every later version must open it.
test('data stored in format 1 opens whole', async () => {
  const app = await openStores({ storage: createMemoryStorage(stored), connected: false });

  const settings = app.settings.store.getState();
  expect(settings).toMatchObject({
    demandUnit: 'MW',
    refreshMinutes: 15,
    disclaimerAccepted: true,
    problem: null,
  });
  expect(settings.tiles.filter(tile => tile.visible).map(tile => tile.tileId)).toEqual([
    'gas',
    'demand',
    'frequency',
    'carbon',
    'generation',
    'interconnectors',
  ]);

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
    await app.cache.read(feedId, day);
    expect(app.summary(feedId, column, day).min.value).toBe(lowest);
    expect(app.cache.statusOf(feedId).latest).not.toBeNull();
  }
});

test('a hole that format 1 had settled heals, and its generation follows NESO again', async () => {
  const today = JSON.parse(stored['cache/frequency/2026-10-14']);
  const settled = { ...today, fetched: [[today.startMs, today.fetched[0][1]]] };
  const storage = createMemoryStorage({ ...stored, 'cache/frequency/2026-10-14': JSON.stringify(settled) });
  const providers = createFakeProviders({
    grid: { ...fixedGrid, mix: () => ({ ...fixedGrid.mix(), solar: 2500 }) },
  });
  const app = await openStores({ storage, providers });
  for (const feedId of ['frequency', 'generation']) await app.visit(feedId, 12 * HOUR_MS);
  expect(app.summary('frequency', 'milliHz', lastMs(12 * HOUR_MS)).count).toBe(12 * 240 - 1);
  expect(app.summary('generation', 'solar', lastMs(12 * HOUR_MS))).toMatchObject({ mean: 2500, count: 23 });
  expect(app.summary('generation', 'wind', lastMs(12 * HOUR_MS)).mean).toBe(10000);
});

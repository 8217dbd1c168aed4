import { isStale } from '../utils/freshness';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';
import { CACHED_IDS, FEED_IDS, FEEDS } from './feeds';

test.each(CACHED_IDS)('%s states its stale limit, columns and how it is fetched', id => {
  expect(FEEDS[id]).toMatchObject({
    freshMs: expect.any(Number),
    columns: expect.any(Object),
    fetch: expect.any(Function),
    toRows: expect.any(Function),
  });
});

test.each(FEED_IDS)('%s states its metric, with a reader and a unit', id => {
  const { columns, metric } = FEEDS[id];
  expect(metric).toMatchObject({
    name: expect.any(String),
    field: expect.any(String),
    per: expect.any(Number),
  });
  const stored = metric.read(Object.fromEntries(Object.keys(columns).map(name => [name, 1])));
  expect(stored).toBeGreaterThan(0);
  expect(metric.unit(stored, 'GW').symbol).toEqual(expect.any(String));
});

test('each feed turns stale one second after its limit', () => {
  const limitsMs = {
    demand: 2 * HOUR_MS,
    frequency: 5 * MINUTE_MS,
    carbon: 65 * MINUTE_MS,
    generation: 45 * MINUTE_MS,
    interconnectors: 45 * MINUTE_MS,
    price: 2 * HOUR_MS,
    gas: 48 * HOUR_MS,
  };
  const ids = Object.keys(limitsMs);
  const staleAt = extraMs => ids.filter(id => isStale(FEEDS[id], 0, limitsMs[id] + extraMs));
  expect([staleAt(0), staleAt(SECOND_MS)]).toEqual([[], ids]);
});

import { createFakeProviders } from '../../test/fakeProviders';
import { pass, TEATIME_MS, withFakeClock } from '../../test/openStores';
import { HOUR_MS } from '../utils/time';
import { FeedError } from './FeedError';
import { createLiveFeed } from './liveFeed';
import { createLifelikeGrid } from './standIn/lifelikeGrid';
import { createStandInFeed } from './standIn/standInFeed';

withFakeClock();

const now = () => Date.now();
const RANGE = { fromMs: Date.parse('2026-10-14T12:00Z'), toMs: Date.parse('2026-10-14T14:00Z') };
const number = expect.any(Number);
const timestamp = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/);
const reading = (metric, unit) => ({
  id: expect.any(String),
  metric,
  timestamp,
  value: number,
  unit,
  estimated: false,
  fetchedAt: '2026-10-14T17:00:30Z',
});
const outputs = Object.fromEntries(
  ['wind', 'solar', 'gas', 'nuclear', 'biomass', 'hydro', 'other'].map(id => [`${id}MW`, number]),
);

const METHODS = [
  ['getDemand', RANGE, 5, reading('demand', 'MW')],
  ['getFrequency', RANGE, 481, reading('frequency', 'Hz')],
  ['getCarbon', RANGE, 5, reading('carbon', 'gCO2/kWh')],
  ['getGeneration', RANGE, 5, { timestamp, ...outputs, solarMW: 0, estimated: false }],
  [
    'getInterconnectors',
    RANGE,
    50,
    {
      timestamp,
      countryCode: expect.any(String),
      linkName: expect.any(String),
      flowMW: number,
      estimated: false,
    },
  ],
  ['getEstimates', RANGE, 5, { timestamp, windMW: number, solarMW: number }],
  ['getPrices', '2026-10-13', 48, { timestamp, priceGBPperMWh: number }],
  ['getGasStorage', 30, 31, { date: expect.stringMatching(/^\d{4}-\d\d-\d\d$/), stockGWh: number }],
];

const VERSIONS = {
  live({ delayMs, ...fault } = {}) {
    const providers = createFakeProviders();
    providers.on('*', delayMs ? () => new Promise(done => setTimeout(done, delayMs)) : fault);
    return createLiveFeed({ fetch: providers.fetch, now });
  },
  standIn(fault = {}) {
    const feed = createStandInFeed({ now, grid: createLifelikeGrid() });
    feed.setFault(fault);
    return feed;
  },
};

describe.each(Object.keys(VERSIONS))('%s GridFeed', version => {
  describe.each(METHODS)('%s', (method, argument, count, shape) => {
    test('gives whole records, oldest first, with both ends of the range', async () => {
      const records = await VERSIONS[version]()[method](argument);
      expect(records).toEqual(new Array(count).fill(shape));
      const times = records.map(record => record.timestamp ?? record.date);
      expect(times).toEqual([...times].sort());
    });

    test.each([
      [{ unreachable: true }, { kind: 'network', replied: false }],
      [{ status: 500 }, { kind: 'http', status: 500, replied: true }],
      [{ delayMs: 16000 }, { kind: 'timeout', replied: false }],
    ])('rejects %j with %j', async (fault, expected) => {
      const feed = VERSIONS[version](fault);
      const outcome = feed[method](argument).catch(error => error);
      await pass(15000);
      expect(await outcome).toBeInstanceOf(FeedError);
      expect(await outcome).toMatchObject(expected);
    });
  });

  test('gives nothing for the future', async () => {
    const future = { fromMs: TEATIME_MS + HOUR_MS, toMs: TEATIME_MS + 2 * HOUR_MS };
    const feed = VERSIONS[version]();
    const replies = await Promise.all(METHODS.slice(0, 5).map(([method]) => feed[method](future)));
    expect(replies.flat()).toEqual([]);
  });
});

test.each(METHODS)('both versions of %s agree on the same grid', async (method, argument) => {
  const [live, standIn] = await Promise.all(Object.values(VERSIONS).map(open => open()[method](argument)));
  expect(live).toEqual(expect.arrayContaining(standIn));
});

test('the sample month has an Alert, an Abnormal dip and a gap', async () => {
  const readings = await VERSIONS.standIn().getFrequency({
    fromMs: TEATIME_MS - 720 * HOUR_MS,
    toMs: TEATIME_MS,
  });
  expect(readings.some(({ value }) => value < 49.5)).toBe(true);
  expect(readings.slice(-5760).some(({ value }) => value < 49.8)).toBe(true);
  expect(readings.length).toBeLessThan(30 * 5760);
});

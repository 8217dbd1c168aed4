import { createFakeProviders } from '../../test/fakeProviders';
import { lastMs, withFakeClock } from '../../test/openStores';
import { DAY_MS, HALF_HOUR_MS, MINUTE_MS } from '../utils/time';
import { ukDayRange } from '../utils/ukTime';
import { carbonUrls } from './carbonIntensity';
import { createLiveFeed } from './liveFeed';
import { parseEmbedded } from './neso';
import { fixedGrid } from './standIn/fixedGrid';

withFakeClock();

const NOON = '2026-10-14T12:00:00Z';
const AT_NOON = { fromMs: Date.parse(NOON), toMs: Date.parse(NOON) };
const AROUND_NOON = { fromMs: AT_NOON.fromMs - 2 * HALF_HOUR_MS, toMs: AT_NOON.toMs + 2 * HALF_HOUR_MS };
const clockTimes = records => records.map(record => record.timestamp.slice(11, 16));

let providers;
let feed;
beforeEach(() => {
  providers = createFakeProviders({ grid: { ...fixedGrid, priceGBP: () => 50 } });
  feed = createLiveFeed({ fetch: providers.fetch, now: () => Date.now() });
});

function setFuelsAtNoon(route, changes) {
  providers.on(route, reply => {
    const kept = reply.json.filter(row => row.startTime !== NOON || !(row.fuelType in changes));
    reply.json = [
      ...kept,
      ...Object.entries(changes).map(([fuelType, generation]) => ({ startTime: NOON, fuelType, generation })),
    ];
  });
}

const DROPOUT = { BIOMASS: 0, CCGT: 0, OCGT: 0, PS: 0, NPSHYD: 0, NUCLEAR: 0, WIND: 0 };

test('frequency placeholders are missing, even beside a good value, and 48.8 Hz is real', async () => {
  providers.on('frequency', {
    json: [0, 48.8, 0, null, '', 44.999, 55.001].map(frequency => ({ measurementTime: NOON, frequency })),
  });
  expect((await feed.getFrequency(AT_NOON)).map(reading => reading.value)).toEqual([48.8]);
});

test('fuels map to sources, pumping is left out, and an unknown code is other', async () => {
  setFuelsAtNoon('fuels', { COAL: 1, OIL: 2, OTHER: 4, PS: -900, BATTERY: 8, INTNEW: 5000 });
  expect(await feed.getGeneration(AT_NOON)).toEqual([
    {
      timestamp: NOON,
      windMW: 9000,
      solarMW: 0,
      gasMW: 6000,
      nuclearMW: 4000,
      biomassMW: 1500,
      hydroMW: 500,
      otherMW: 15,
      estimated: false,
    },
  ]);
  setFuelsAtNoon('fuels', { PS: 900 });
  expect((await feed.getGeneration(AT_NOON))[0].otherMW).toBe(900);
});

test('a dropout takes the half hour on each side, even from outside the range', async () => {
  setFuelsAtNoon('fuels', DROPOUT);
  expect(clockTimes(await feed.getGeneration(AROUND_NOON))).toEqual(['11:00', '13:00']);
  expect(
    clockTimes(await feed.getGeneration({ ...AROUND_NOON, fromMs: AT_NOON.fromMs + HALF_HOUR_MS })),
  ).toEqual(['13:00']);
  expect(await feed.getInterconnectors(AT_NOON)).toEqual([]);
});

test('an impossible moment is reported as refused, and an absent one is not', async () => {
  const onReply = jest.fn();
  for (const changes of [{ CCGT: 0, OCGT: 0, NUCLEAR: 0 }, { CCGT: null }]) {
    setFuelsAtNoon('fuels', changes);
    expect(await feed.getGeneration(AT_NOON, { onReply })).toEqual([]);
  }
  expect(onReply.mock.calls.map(([{ refusedMs }]) => refusedMs)).toEqual([[AT_NOON.fromMs], []]);
});

test('a 5-minute dropout takes only itself', async () => {
  setFuelsAtNoon('spotFuels', DROPOUT);
  const range = { fromMs: AT_NOON.fromMs - 5 * MINUTE_MS, toMs: AT_NOON.toMs + 5 * MINUTE_MS };
  expect(clockTimes(await feed.getGeneration(range, { spot: true }))).toEqual(['11:55', '12:05']);
});

test('a blank main fuel leaves that moment out, and a blank link that link, rather than counting as zero', async () => {
  setFuelsAtNoon('fuels', { CCGT: null, INTFR: null });
  expect(clockTimes(await feed.getGeneration(AROUND_NOON))).not.toContain('12:00');
  expect(await feed.getInterconnectors(AT_NOON)).toHaveLength(9);
});

test.each(['2026-10-14', '2026-10-14T00:00:00', '14-OCT-2026', '14-Oct-2026'])(
  'NESO may spell a date %s',
  async date => {
    const row = {
      SETTLEMENT_DATE: date,
      SETTLEMENT_PERIOD: 27,
      EMBEDDED_WIND_GENERATION: 5,
      EMBEDDED_SOLAR_GENERATION: 7,
    };
    providers.on('embedded', { json: { success: true, result: { records: [row] } } });
    expect(await feed.getEstimates(AT_NOON)).toEqual([{ timestamp: NOON, windMW: 5, solarMW: 7 }]);
  },
);

test('an unknown link is listed by its code', async () => {
  setFuelsAtNoon('fuels', { INTNEW: 700 });
  expect(await feed.getInterconnectors(AT_NOON)).toContainEqual({
    timestamp: NOON,
    countryCode: null,
    linkName: 'INTNEW',
    flowMW: 700,
    estimated: false,
  });
});

test('a later publication of the same period wins', async () => {
  const row = (mw, time) => ({
    startTime: NOON,
    publishTime: `2026-10-14T${time}:00Z`,
    initialDemandOutturn: mw,
  });
  providers.on('demand', { json: [row(21000, '13:30'), row(22000, '12:30')] });
  expect((await feed.getDemand(AT_NOON)).map(reading => reading.value)).toEqual([21000]);
});

test('a traded £0.00 is a price; no volume and the other index are not', async () => {
  const row = (time, dataProvider, price, volume) => ({
    startTime: `2026-10-14T${time}:00Z`,
    dataProvider,
    price,
    volume,
  });
  providers.on('price', {
    json: [row('10:00', 'APXMIDP', 0, 900), row('10:30', 'APXMIDP', 0, 0), row('11:00', 'N2EXMIDP', 70, 5)],
  });
  expect(await feed.getPrices('2026-10-14')).toEqual([
    { timestamp: '2026-10-14T10:00:00Z', priceGBPperMWh: 0 },
  ]);
});

test.each([
  ['2026-03-29', 46],
  ['2025-10-26', 50],
])('%s has %i prices and estimates', async (date, count) => {
  expect(await feed.getPrices(date)).toHaveLength(count);
  const records = Array.from({ length: 50 }, (_, i) => ({
    SETTLEMENT_DATE: date,
    SETTLEMENT_PERIOD: i + 1,
    EMBEDDED_WIND_GENERATION: 1,
    EMBEDDED_SOLAR_GENERATION: 0,
  }));
  const points = parseEmbedded({ result: { records } }, ukDayRange(date));
  expect([points.length, points.at(-1).timeMs]).toEqual([count, ukDayRange(date).toMs + 1 - HALF_HOUR_MS]);
});

describe('carbon', () => {
  const period = (actual, forecast) => ({
    from: '2026-10-14T12:00Z',
    to: '2026-10-14T12:30Z',
    intensity: { actual, forecast },
  });

  test('ends with the half hour in progress, as an estimate', async () => {
    const readings = await feed.getCarbon({ ...lastMs(DAY_MS), toMs: Date.now() + DAY_MS });
    expect(readings.at(-1)).toMatchObject({ timestamp: '2026-10-14T17:00:00Z', value: 127, estimated: true });
  });

  test.each([
    [[period(0, 150)], [150, true]],
    [
      [period(140, 150), period(null, 160)],
      [140, false],
    ],
  ])('%j gives %j', async (data, expected) => {
    providers.on('carbon', { json: { data } });
    expect((await feed.getCarbon(AT_NOON)).flatMap(({ value, estimated }) => [value, estimated])).toEqual(
      expected,
    );
  });

  test('the range’s first actual is judged by those up to two hours before it', async () => {
    providers.on('carbon', ({ json }) => {
      for (const { from, intensity } of json.data) if (from >= '2026-10-14T10:30Z') intensity.actual = 30;
    });
    const onReply = jest.fn();
    expect(await feed.getCarbon(AT_NOON, { onReply })).toMatchObject([{ value: 127, estimated: true }]);
    expect(onReply.mock.lastCall[0].refusedMs).toEqual([AT_NOON.fromMs]);
  });

  test('a bare null is empty', async () => {
    providers.on('carbon', { text: 'null' });
    expect(await feed.getCarbon(AT_NOON)).toEqual([]);
  });

  test('requests stay under 14 days and split at New Year, losing no period', async () => {
    jest.setSystemTime(Date.parse('2027-01-06T12:10Z'));
    expect(carbonUrls(lastMs(30 * DAY_MS)).map(url => url.split('/intensity/')[1])).toEqual([
      '2026-12-07T12:30Z/2026-12-20T12:30Z',
      '2026-12-20T12:30Z/2027-01-01T00:00Z',
      '2027-01-01T00:00Z/2027-01-06T12:30Z',
    ]);
    expect(await feed.getCarbon(lastMs(30 * DAY_MS))).toHaveLength(30 * 48);
  });
});

test('blank, zero and spiked gas days are missing', async () => {
  const values = ['9000.5', '', '0', '9010', '14000', '9020', '9030', '9040', '9050'];
  const publications = values.map((value, i) => ({ applicableFor: `2026-10-0${i + 1}`, value }));
  providers.on('gas', { json: [{ publicationId: 'PUBOBJ2350', publications }] });
  expect((await feed.getGasStorage(30)).map(day => day.stockGWh)).toEqual([
    9000.5, 9010, 9020, 9030, 9040, 9050,
  ]);
});

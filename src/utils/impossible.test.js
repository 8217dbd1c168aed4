import fc from 'fast-check';
import {
  believedCarbon,
  believedDemand,
  believedEstimates,
  believedFlows,
  believedGas,
  believedMixes,
  SPOT_STEP_MS,
} from './impossible';
import { DAY_MS, HALF_HOUR_MS } from './time';

const MIX = { wind: 8000, solar: 0, gas: 11000, nuclear: 4500, biomass: 2500, hydro: 500, other: 500 };
const FLOWS = { INTFR: 1500, INTVKL: -700 };
const scaled = factor =>
  Object.fromEntries(Object.entries(MIX).map(([id, mw]) => [id, Math.round(mw * factor)]));

/** The places of the moments that are refused. Each change is laid over an ordinary moment. */
function refused(believed, stepMs, changes) {
  const moments = changes.map(({ flows = FLOWS, ...mix }, i) => ({
    timeMs: i * stepMs,
    mix: { ...MIX, ...mix },
    flows,
  }));
  const kept = believed(moments, stepMs === SPOT_STEP_MS).map(moment => moment.timeMs / stepMs);
  return [...changes.keys()].filter(i => !kept.includes(i));
}

const SCRAMBLED = { gas: 3428, nuclear: 1516, other: 7498 };
const TRIP = { nuclear: 2700, gas: 12800 };
const STEP = { wind: 2000, gas: 17000 };

test.each([
  ['fuels nearly zero', [{}, { ...scaled(0), gas: 396 }, {}], [1]],
  ['gas and nuclear both zero on a windy day', [{ wind: 15000, gas: 0, nuclear: 0 }], [0]],
  ['nothing when only one of them is', [{ wind: 15000, gas: 0 }], []],
  ['no metered wind', [{ wind: 40 }, { wind: 0 }, { wind: 35 }], [1]],
  ['scrambled fuels, but not the readings after them', [{}, {}, {}, SCRAMBLED, {}, {}], [3]],
  ['nothing in a real 1,800 MW trip', [{}, {}, {}, TRIP, TRIP], []],
  ['nothing on a quiet summer night', [scaled(0.55), scaled(0.55)], []],
  ['a true change of level for ten minutes only', [{}, {}, {}, STEP, STEP, STEP, STEP], [3, 4]],
])('5-minute readings lose %s', (_, changes, places) => {
  expect(refused(believedMixes, SPOT_STEP_MS, changes)).toEqual(places);
});

describe.each([
  ['mixes', believedMixes],
  ['flows', believedFlows],
])('half-hourly %s lose', (_, believed) => {
  test.each([
    ['a dropout and both its neighbours', [{}, {}, {}, scaled(0), {}, {}, {}], [2, 3, 4]],
    ['a dropout averaged in', [{}, {}, {}, scaled(0.8), {}, {}, {}], [3]],
    ['one in the newest half hour', [{}, {}, {}, scaled(0.8)], [3]],
    ['nothing in a steep morning rise', [0.7, 0.72, 0.8, 0.9, 1, 1.08, 1.1].map(scaled), []],
    ['nothing at the end of an evening’s fall', [1, 0.93, 0.86, 0.79].map(scaled), []],
    ['nothing in a lasting fall', [1, 1, 1, 1, 0.7, 0.7, 0.7, 0.7].map(scaled), []],
  ])('%s', (__, changes, places) => {
    expect(refused(believed, HALF_HOUR_MS, changes)).toEqual(places);
  });
});

test('every link at zero is refused, but one link at zero is not', () => {
  const changes = [{ flows: { INTFR: 0, INTVKL: 0 } }, { flows: { INTFR: 0, INTVKL: 1 } }];
  expect(refused(believedFlows, SPOT_STEP_MS, changes)).toEqual([0]);
});

test('a link over 115% of its rating has no reading; an unknown link has no rating', () => {
  const flows = { INTVKL: -2537, INTNSL: 1600, INTIRL: 576, INTNEW: 3000 };
  expect(believedFlows([{ timeMs: 0, mix: MIX, flows }], true)[0].flows).toEqual({
    INTNSL: 1600,
    INTNEW: 3000,
  });
});

test('demand outside 5,000 to 70,000 MW is refused', () => {
  const points = [12, 4999, 5000, 12621, 50469, 70000, 70001].map(value => ({ value }));
  expect(believedDemand(points).map(({ value }) => value)).toEqual([5000, 12621, 50469, 70000]);
});

test('solar of zero is refused from 10:00 to 14:00 only', () => {
  const points = [
    [20, 0],
    [21, 0],
    [24, 107],
    [28, 0],
    [29, 0],
  ].map(([period, solarMW]) => ({ period, solarMW }));
  expect(believedEstimates(points).map(({ period }) => period)).toEqual([20, 24, 29]);
});

describe('gas', () => {
  const believed = stocks =>
    believedGas(stocks.map((value, i) => ({ timeMs: i * DAY_MS, value }))).map(day => day.value);
  const steady = new Array(12).fill(10405);

  test('a bad spell is refused, as the newest days, the first days or in between', () => {
    const spell = [20528, 17960, 20618, 20071];
    expect(believed([...steady, ...spell])).toEqual(steady);
    expect(believed([...spell, ...steady])).toEqual(steady);
    expect(believed([...steady, ...spell, 10100])).toEqual([...steady, 10100]);
  });

  test('any run of real steps is believed, a cold snap included', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -1117, max: 1117 }), { size: 'large' }), steps => {
        const stocks = steps.reduce((run, step) => [...run, run.at(-1) + step], [100000]);
        expect(believed(stocks)).toEqual(stocks);
      }),
    );
  });

  test('a true change of level is believed within days', () => {
    expect(believed([...steady, 14000, 14001, 14002, 14003]).slice(12)).toEqual([14002, 14003]);
  });
});

test.each([
  ['a false actual', [239, 60, 236], [240, 238, 235], [239, 238, 236]],
  ['nothing in a fall that was forecast', [239, 120, 110], [240, 130, 115], [239, 120, 110]],
  ['two false actuals in a row', [239, 60, 58, 236], [240, 238, 235, 233], [239, 238, 235, 236]],
  [
    'only the first two hours of a fall that was not',
    [239, 120, 119, 118, 117, 116, 115],
    new Array(7).fill(240),
    [239, 240, 240, 240, 240, 116, 115],
  ],
  ['nothing in a small fall from a low level', [60, 30], [60, 60], [60, 30]],
  ['a wild forecast', [169, null, null], [170, 171, 5], [169, 171, null]],
  [
    'no forecast once the actuals are over two hours old',
    [169, null, null, null, null, null],
    [170, 171, 172, 173, 5, 6],
    [169, 171, 172, 173, null, 6],
  ],
])('carbon loses %s', (_, actuals, forecasts, shown) => {
  const periods = actuals.map((actual, i) => ({ timeMs: i * HALF_HOUR_MS, actual, forecast: forecasts[i] }));
  expect(believedCarbon(periods).map(({ actual, forecast }) => actual ?? forecast)).toEqual(shown);
});

import { screen } from '@testing-library/react-native';
import { FEEDS } from '../src/stores/feeds';
import { openApp, press, tap, textOf } from './openApp';
import { withFakeClock } from './openStores';

withFakeClock();

const bug = () => {
  throw new TypeError('undefined is not a function');
};

test('a bug in a refresh is logged, and is neither stored nor blamed on the provider', async () => {
  const app = await openApp();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const toRows = jest.spyOn(FEEDS.demand, 'toRows').mockImplementation(bug);
  await tap('refresh');
  await tap('tab-compare');
  toRows.mockRestore();
  expect(textOf('compare-demand')).toContain('Grid Trace hit a fault of its own');
  expect(textOf() + JSON.stringify(app.storage.contents())).not.toContain('undefined is not');
  expect(JSON.parse(app.storage.values.get('cache/demand')).lastError).toBeNull();
  expect(logged).toHaveBeenCalledWith(expect.any(TypeError));
  await press('Retry');
  expect(textOf()).not.toContain('fault');
});

test('a screen that fails to draw offers to try again, and leaves the other tabs working', async () => {
  await openApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const unit = jest.spyOn(FEEDS.gas.metric, 'unit').mockImplementation(bug);
  await tap('tab-compare');
  unit.mockRestore();
  expect(textOf()).toContain('Something went wrong');
  expect(screen.getByTestId('tab-settings')).toBeOnTheScreen();
  await press('Try again');
  expect(textOf('delta-gas')).toBe('0 GWh');
});

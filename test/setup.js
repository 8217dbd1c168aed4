import fc from 'fast-check';
import { leaks } from './leakedValues';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react/jsx-runtime', () =>
  require('./leakedValues').watchedRuntime(jest.requireActual('react/jsx-runtime')),
);

fc.configureGlobal({ seed: 50, numRuns: 100 });

// React recovers from some crashes and only logs them, and the app catches a failed fetch, so both are collected.
let faults;

beforeEach(() => {
  faults = [];
  // Seeded, so that the top-up's spread is the same on every run.
  let seed = 12345;
  jest.spyOn(Math, 'random').mockImplementation(() => (seed = (seed * 48271) % 2147483647) / 2147483647);
  jest.spyOn(console, 'error').mockImplementation((...words) => faults.push(words.join(' ')));
  global.fetch = async url => {
    faults.push(`Unmocked fetch of ${url}`);
    throw new TypeError('No network in tests');
  };
});

afterEach(() => expect([...faults, ...leaks.splice(0)]).toEqual([]));

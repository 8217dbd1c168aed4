import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { App } from '../App';
import { createLiveFeed } from '../src/api/liveFeed';
import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { createStandInFeed } from '../src/api/standIn/standInFeed';
import { createMemoryStorage } from './memoryStorage';
import { pass } from './openStores';

export const wait = ms => act(() => pass(ms));

/** Everything written inside an element, or on the screen, with icons left out. */
export function textOf(target = screen.root) {
  const read = node => {
    if (typeof node === 'string') return node;
    if (node.props['aria-hidden']) return '';
    return node.children.map(read).join(node.type === 'Text' ? '' : ' ');
  };
  return read(typeof target === 'string' ? screen.getByTestId(target) : target)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Presses, and lets any screen change finish. A `press` event would wait for the handler's own promise. */
export async function pressOn(element) {
  await fireEvent(element, 'click', { nativeEvent: {} });
  await wait(600);
}

/** The last control with these words, or the `first`. */
export const press = (words, { first = false } = {}) =>
  pressOn(screen.queryAllByLabelText(words).at(first ? 0 : -1) ?? screen.getByText(words));

export const tap = testID => pressOn(screen.getByTestId(testID));

export const openTile = feedId =>
  pressOn(within(screen.getByTestId(`tile-${feedId}`)).getAllByRole('button')[0]);

/** Puts a finger on the last chart, `xPx` and `yPx` into its plot. */
export async function touchChart(xPx, yPx = 0) {
  const area = screen.getAllByTestId('chart-touch').at(-1);
  const send = (name, byX = 0, byY = 0) =>
    fireEvent(area, name, { nativeEvent: { locationX: xPx, locationY: yPx, pageX: byX, pageY: byY } });
  await send('responderGrant');
  return { move: (byX, byY) => send('responderMove', byX, byY), lift: () => send('responderRelease') };
}

export async function setAutoRefresh(label) {
  await tap('tab-settings');
  await press(label);
  await tap('tab-dashboard');
}

/** What a screen reader has been told since this was last called. */
export function announced() {
  const { mock } = AccessibilityInfo.announceForAccessibilityWithOptions;
  return mock.calls.splice(0).map(([words]) => words);
}

export async function actOn(element, actionName) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait(0);
}

/**
 * Opens the whole app and accepts the disclaimer. It runs on the stand-in with the fixed values, changed by
 * `grid`; or, given fake `providers`, on the live adapters.
 */
export async function openApp({
  grid: changes,
  providers,
  fault,
  connected = true,
  accept = true,
  storage = createMemoryStorage(),
  isSample,
} = {}) {
  const grid = { ...fixedGrid, ...changes };
  const feed = createStandInFeed({ now: () => Date.now(), grid });
  if (fault) feed.setFault(fault);
  const createFeed = providers
    ? options => createLiveFeed({ ...options, fetch: providers.fetch })
    : () => feed;

  let network = connected ? 'wifi' : 'none';
  const netInfo = () => ({ isConnected: !['none', 'unknown'].includes(network), type: network });
  let onNetInfo;
  let onAppState;
  createAsyncStorage.mockReturnValue(storage);
  NetInfo.addEventListener.mockImplementation(listener => {
    onNetInfo = listener;
    listener(netInfo());
    return () => {};
  });
  NetInfo.refresh.mockImplementation(async () => netInfo());
  AppState.addEventListener.mockImplementation((event, listener) => {
    onAppState = listener;
    return { remove: () => {} };
  });

  const launch = async () => {
    await render(<App createFeed={createFeed} isSample={isSample} />);
    await wait(0);
  };
  await launch();
  if (accept && screen.queryByText('I understand')) await press('I understand');

  /** `unheard` is a change that the system does not report. */
  async function setNetwork(type, { unheard = false } = {}) {
    network = type;
    if (!unheard) await act(async () => onNetInfo(netInfo()));
    await wait(0);
  }

  return {
    feed,
    grid,
    storage,
    setNetwork,
    setConnected: isConnected => setNetwork(isConnected ? 'wifi' : 'none'),
    async setAppState(state) {
      await act(async () => onAppState(state));
      await wait(0);
    },
    async restart({ afterMs = 0 } = {}) {
      await screen.unmount();
      jest.setSystemTime(Date.now() + afterMs);
      await launch();
    },
  };
}

/** Ends a swipe on a row. The gesture itself needs a real touch, which e2e/ makes. */
export async function swipeAway(row) {
  await fireEvent(row, 'swipeableWillOpen');
  await wait(0);
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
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

/** Presses the control with these words, and lets any screen change finish. */
export async function press(words) {
  await fireEvent.press(screen.queryAllByLabelText(words).at(-1) ?? screen.getByText(words));
  await wait(600);
}

export async function tap(testID) {
  await fireEvent.press(screen.getByTestId(testID));
  await wait(600);
}

export async function openTile(feedId) {
  await fireEvent.press(within(screen.getByTestId(`tile-${feedId}`)).getAllByRole('button')[0]);
  await wait(600);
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

  let onNetInfo;
  let onAppState;
  createAsyncStorage.mockReturnValue(storage);
  NetInfo.addEventListener.mockImplementation(listener => {
    onNetInfo = listener;
    listener({ isConnected: connected });
    return () => {};
  });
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

  return {
    feed,
    grid,
    storage,
    async setConnected(isConnected) {
      connected = isConnected;
      await act(async () => onNetInfo({ isConnected }));
      await wait(0);
    },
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
  await fireEvent(row, 'swipeableOpen');
  await wait(0);
}

import { fireEvent, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet, TextInput } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTES } from '../src/components/theme';
import { FEED_IDS } from '../src/stores/feeds';
import { actOn, openApp, openTile, press, tap } from './openApp';
import { withFakeClock } from './openStores';

// What differs on a phone. This file and the acceptance checks run as both platforms.

withFakeClock();

const styleOf = element => StyleSheet.flatten(element.props.style);

test('this run is the platform that it claims to be', () => {
  expect(Platform.OS).toBe(globalThis.EXPECTED_PLATFORM);
});

test('each switch has a name for a screen reader, and sits in the middle of its row', async () => {
  await openApp();
  await tap('tab-settings');
  const switches = screen.getAllByLabelText(/^Show /);
  expect(
    switches.map(each => [/^Show \w/.test(each.props.accessibilityLabel), styleOf(each).alignSelf]),
  ).toEqual(FEED_IDS.map(() => [true, 'center']));
});

test('a notice, a toast and a banner are announced in turn, none cutting off another', async () => {
  const app = await openApp();
  app.feed.setFault({ status: 500 }, 'getGasStorage');
  await openTile('gas');
  await press('Refresh');
  await press('Refresh');
  await app.setConnected(false);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    [/^Unavailable .*HTTP 500/, /^Just refreshed/, /^Showing data from 18:00$/].map(words => [
      expect.stringMatching(words),
      { queue: true },
    ]),
  );
});

test('the rename field takes focus once its dialog is shown', async () => {
  await openApp();
  await press('Save snapshot');
  await tap('tab-snapshots');
  await actOn(screen.getByTestId('snapshot-row'), 'rename');
  TextInput.prototype.focus.mockClear();
  await fireEvent(screen.root.queryAll(node => node.type === 'Modal')[0], 'show');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('pull-to-refresh takes the theme’s colours', async () => {
  await openApp();
  const { pen, panel } = PALETTES.light;
  expect(screen.getByTestId('page').props.refreshControl.props).toMatchObject({
    tintColor: pen,
    colors: [pen],
    progressBackgroundColor: panel,
  });
});

test('text stops growing at 200%', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale: 3.57 } });
  await openApp({ accept: false });
  expect(styleOf(screen.getByText('I understand')).fontSize).toBe(32);
  await screen.unmount();
  Dimensions.set({ window });
});

test('"Sample data" keeps clear of the notch, and the screen under it does not do so again', async () => {
  const notched = { top: 47, bottom: 34, left: 0, right: 0 };
  useSafeAreaInsets.mockImplementation(function useInsets() {
    const insets = useContext(SafeAreaInsetsContext);
    return insets?.bottom === notched.bottom ? insets : notched;
  });
  await openApp({ accept: false, isSample: true });
  const paddings = screen.root.queryAll(node => styleOf(node)?.paddingTop >= notched.top);
  expect(paddings).toEqual([screen.getByText('Sample data')]);
});

test('in landscape the disclaimer and the toasts keep clear of the side insets', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 0, left: 40, right: 48 });
  await openApp({ accept: false });
  for (const inside of [screen.getByText('Before you start'), screen.getByLabelText('I understand')])
    expect(styleOf(inside.parent)).toMatchObject({ paddingLeft: 56, paddingRight: 64 });
  expect(styleOf(screen.getByTestId('toasts'))).toMatchObject({ left: 52, right: 60 });
});

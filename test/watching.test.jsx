import { screen, within } from '@testing-library/react-native';
import { FREQUENCY_STEP_MS } from '../src/utils/frequency';
import { MINUTE_MS, SECOND_MS } from '../src/utils/time';
import { createFakeProviders } from './fakeProviders';
import { announced, openApp, openTile, press, pressOn, setAutoRefresh, tap, textOf, wait } from './openApp';
import { withFakeClock } from './openStores';

// Dips that arrive one batch at a time, through the real screens and the live adapters.

withFakeClock();

const BATCH_MS = 2 * MINUTE_MS;
const FIRST_BATCH_MS = Date.parse('2026-10-14T17:02:00Z');
/** A batch is published 22 s after its last reading, and must be on screen within 15 s of that. */
const SHOWN_AFTER_MS = 37 * SECOND_MS;
/** The first batch ends with a dip's second reading. */
const DIP_MS = FIRST_BATCH_MS - FREQUENCY_STEP_MS;

const dip = readings => timeMs => readings[(timeMs - DIP_MS) / FREQUENCY_STEP_MS] ?? 50;
const WORSENING = [49.79, 49.75, 49.6, 49.3, 48.95, 49.1, 49.3, 49.5, 49.6, 49.7, 49.78, 49.85];

/** Each has its source, and after each batch the close-up's headline, length and newest reading. */
const DIPS = {
  'worsens and recovers': [
    dip(WORSENING),
    [
      ['Lowest so far 49.750 Hz Alert', '30 s below 49.8 Hz, ongoing', '49.750 Hz Alert'],
      ['Lowest so far 48.950 Hz Abnormal', '2 min 30 s below 49.8 Hz, ongoing', '49.700 Hz Alert'],
      ['Lowest reading 48.950 Hz Abnormal', '2 min 45 s below 49.8 Hz', '50.000 Hz Normal'],
    ],
  ],
  'recovers and relapses': [
    dip([49.7, 49.9, 50, 50, 50, 50, 50, 50, 49.9, 49.6]),
    [
      ['Lowest reading 49.700 Hz Alert', '15 s below 49.8 Hz', '49.900 Hz Normal'],
      ['Lowest so far 49.600 Hz Alert', '30 s below 49.8 Hz, ongoing', '49.600 Hz Alert'],
    ],
  ],
  'is on the high side': [
    dip([50.21, 50.3, 50.55, 50.4]),
    [
      ['Highest so far 50.300 Hz Alert', '30 s above 50.2 Hz, ongoing', '50.300 Hz Alert'],
      ['Highest reading 50.550 Hz Abnormal', '1 min above 50.2 Hz', '50.000 Hz Normal'],
    ],
  ],
  'stalls and resumes': [
    (timeMs, nowMs) =>
      timeMs > FIRST_BATCH_MS && nowMs < FIRST_BATCH_MS + 7 * MINUTE_MS ? null : dip(WORSENING)(timeMs),
    [
      ...new Array(3).fill([
        'Lowest so far 49.750 Hz Alert',
        '30 s below 49.8 Hz, ongoing',
        '49.750 Hz Alert',
      ]),
      ['Lowest so far 49.750 Hz Alert', 'At least 30 s below 49.8 Hz', '49.750 Hz Alert Stale'],
      ['Lowest reading 48.950 Hz Abnormal', '2 min 45 s below 49.8 Hz', '50.000 Hz Normal'],
    ],
  ],
  'is revised': [
    (timeMs, nowMs) => dip(nowMs < FIRST_BATCH_MS + BATCH_MS ? [49.7, 49.2] : [49.65, 49.9])(timeMs),
    [
      ['Lowest so far 49.200 Hz Abnormal', '30 s below 49.8 Hz, ongoing', '49.200 Hz Abnormal'],
      ['Lowest reading 49.650 Hz Alert', '15 s below 49.8 Hz', '50.000 Hz Normal'],
    ],
  ],
};

async function openFrequency(frequencyHz, first = () => {}) {
  const providers = createFakeProviders();
  providers.grid.frequencyHz = frequencyHz;
  await openApp({ providers });
  await first();
  await openTile('frequency');
  return providers;
}

const WAYS_IN = {
  'the close-up of now': () => tap('watch'),
  'its own close-up': () => pressOn(screen.getAllByTestId('excursion')[0]),
};

/** The tile and the list lie under the close-up. Ages, and how much of the hour has passed in a stall, are left out. */
async function readScreens() {
  // Each of a covered screen's layers follows a second after the last.
  for (let layer = 0; layer < 3; layer++) await wait(SECOND_MS);
  const read = id =>
    screen
      .queryAllByTestId(id, { includeHiddenElements: true })
      .map(element => textOf(element).replace(/ \d[\dmins ]* ago| \d+ min(?= of readings)/, ''))
      .join(' | ');
  const ids = [
    'since',
    'last-hour',
    'newest',
    'excursion',
    'close-up-headline',
    'close-up-length',
    'close-up-now',
  ];
  return Object.fromEntries(ids.map(id => [id, read(id)]));
}

function expectAgreement(shown, [headline, length, newest]) {
  expect(shown['close-up-headline']).toContain(headline);
  expect(shown['close-up-length']).toBe(length);
  expect(shown['close-up-now']).toContain(`Newest reading ${newest} as of`);

  const [, figure, status, time] = /(\S+ Hz) (\w+) at (\S+)/.exec(shown['close-up-headline']);
  const [, duration, side, ongoing = ''] = /(.*) (\w+ \S+) Hz(, ongoing)?/.exec(
    length.toLowerCase().replace('hz', 'Hz'),
  );
  expect(shown.excursion).toBe(`${figure} ${status} ${duration} ${time} ${side}${ongoing}`);
  expect(shown['last-hour']).toContain(`: ${status} ${figure} at ${time}`);
  expect(shown.since).toBe(ongoing && `${side} since 18:01`);
  expect(shown.newest).toContain(newest.replace(' Stale', ''));
  expect(textOf('close-up')).not.toMatch(/source has readings|Partly loaded/);
}

describe.each(Object.keys(WAYS_IN))('in %s', wayIn => {
  test.each(Object.keys(DIPS))(
    'a dip that %s reads the same everywhere, and as on a fresh install',
    async name => {
      const [frequencyHz, batches] = DIPS[name];
      const lookMs = batch => FIRST_BATCH_MS + batch * BATCH_MS + SHOWN_AFTER_MS;
      // The close-up of now is open before the dip begins.
      const opensEarly = wayIn === 'the close-up of now';
      await openFrequency(frequencyHz);
      if (opensEarly) await WAYS_IN[wayIn]();

      const watched = [];
      for (const [batch, expected] of batches.entries()) {
        // Once a source is stale it is asked every two minutes, so its return can take that long to show.
        await wait(lookMs(batch) - Date.now() + (batches[batch - 1]?.[2].endsWith('Stale') ? BATCH_MS : 0));
        if (batch === 0 && !opensEarly) await WAYS_IN[wayIn]();
        const atMs = Date.now();
        expect(textOf('close-up-now')).toContain(expected[2]);
        const shown = await readScreens();
        watched.push([atMs, shown]);
        expectAgreement(shown, expected);
      }

      for (const [atMs, shown] of watched) {
        await screen.unmount();
        jest.setSystemTime(atMs);
        await openFrequency(frequencyHz);
        await WAYS_IN[wayIn]();
        expect(await readScreens()).toEqual(shown);
      }
    },
  );
});

test('on a calm grid the close-up of now follows the newest reading, at one request a batch', async () => {
  const providers = await openFrequency(timeMs => 50 + ((timeMs / BATCH_MS) % 100) / 1000);
  await tap('watch');
  const before = providers.requests.length;
  await wait(FIRST_BATCH_MS + 9 * BATCH_MS + SHOWN_AFTER_MS - Date.now());
  expect(textOf('close-up-headline')).toMatch(/^Newest reading 50\.\d+ Hz Normal as of 18:20:00 37 s ago$/);
  expect(within(screen.getByTestId('close-up')).getByTestId('mark-subject')).toBeOnTheScreen();
  const count = route => providers.requests.slice(before).filter(request => request.route === route).length;
  expect(count('frequency') - count('demand')).toBe(10);
});

test('a stalled close-up says why, and calls unpublished time no gap', async () => {
  await openFrequency(timeMs => (timeMs > FIRST_BATCH_MS ? null : dip(WORSENING)(timeMs)));
  await wait(3 * MINUTE_MS);
  await WAYS_IN['its own close-up']();
  await wait(25 * MINUTE_MS);
  expect(textOf('close-up')).toMatch(/At least 30 s.*Stale.*The source is late.*Time Abnormal None seen$/);
  expect(textOf('close-up')).not.toContain('source has readings');
});

test.each([
  ['Off', 'Auto-refresh is off, so this will not follow'],
  ['15 min', 'Auto-refresh is set to every 15 minutes, so this will not follow'],
])(
  'on %s the close-up says at once that it will not follow, and asks for nothing until Refresh',
  async (setting, words) => {
    const providers = await openFrequency(dip(WORSENING), () => setAutoRefresh(setting));
    await tap('watch');
    expect(textOf('close-up')).toContain(words);
    const before = providers.requests.length;
    await wait(11 * MINUTE_MS);
    expect([providers.requests.length, textOf('close-up-now')]).toEqual([
      before,
      expect.stringContaining('Stale'),
    ]);
    await press('Refresh');
    expect(textOf('close-up-headline')).toContain('48.950');
  },
);

test.each([
  ['dashboard', () => press('Back')],
  ['detail', () => {}],
  ['close-up', () => tap('watch')],
])('on the %s a screen reader hears each change of status once, and no other reading', async (_, go) => {
  await openFrequency(dip(WORSENING));
  await go();
  announced();
  await wait(9 * MINUTE_MS);
  expect(announced()).toEqual([
    'Frequency: 49.750 Hz, Alert, as of 18:02:00',
    'Frequency: 50.000 Hz, Normal, as of 18:06:00',
  ]);
});

import fc from 'fast-check';
import { createClockCheck } from './clockCheck';
import { SECOND_MS } from './time';

/** The moves, in seconds, for replies of `[provider, secondsAhead, age?, secondsLater?]`, each against the clock as it stands. */
function moves(...replies) {
  const check = createClockCheck();
  let nowMs = 1e12;
  return replies.map(([provider, ahead, age = 0, later = 0]) => {
    nowMs += later * SECOND_MS;
    const fromMs = nowMs + ahead * SECOND_MS;
    const moveMs = check(provider, { fromMs, toMs: fromMs + age * SECOND_MS }, nowMs);
    nowMs += moveMs;
    return moveMs / SECOND_MS;
  });
}

test.each([
  [
    'under 30 s is ignored',
    [
      ['a', 29],
      ['a', -29],
      ['b', -29],
    ],
    [0, 0, 0],
  ],
  ['one reply moves it forward, to its date and no further', [['a', 3600, 900]], [3600]],
  [
    'one provider never moves it back',
    [
      ['a', -600],
      ['a', -600],
    ],
    [0, 0],
  ],
  [
    'two that agree do',
    [
      ['a', -600],
      ['b', -601],
    ],
    [0, -601],
  ],
  [
    'two old replies that disagree do not',
    [
      ['a', -600],
      ['b', -3600],
    ],
    [0, 0],
  ],
  [
    'nor two whose age explains their date',
    [
      ['a', -600, 600],
      ['b', -600, 600],
    ],
    [0, 0],
  ],
  [
    'one held in a cache can second an exact one',
    [
      ['a', -900, 600],
      ['b', -600],
    ],
    [0, -600],
  ],
  [
    'a word over a minute old has lapsed',
    [
      ['a', -600],
      ['b', -600, 0, 60],
    ],
    [0, 0],
  ],
  [
    'it holds for 5 minutes after moving forward',
    [
      ['c', 120],
      ['a', -120],
      ['b', -120],
      ['a', -120, 0, 300],
      ['b', -120],
    ],
    [120, 0, 0, 0, -120],
  ],
])('%s', (_, replies, expected) => {
  expect(moves(...replies)).toEqual(expected);
});

test('honest replies, however long they were cached, never move a right clock', () => {
  const reply = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(7200), fc.nat(15), fc.nat(100));
  fc.assert(
    fc.property(fc.array(reply), replies => {
      const heard = replies.map(([provider, age, transit, later]) => [provider, -age - transit, age, later]);
      expect(moves(...heard).filter(Boolean)).toEqual([]);
    }),
  );
});

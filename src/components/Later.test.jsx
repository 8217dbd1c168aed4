import { render, screen } from '@testing-library/react-native';
import { lazy, Suspense } from 'react';
import { Text } from 'react-native';
import { Later } from './Later';

const NeverReady = lazy(() => new Promise(() => {}));

const later = children => (
  <Later>
    <Suspense fallback={<Text>Forced</Text>}>{children}</Suspense>
  </Later>
);

test('changes that keep outrunning the drawing are forced through after half a second', async () => {
  jest.useFakeTimers();
  await render(later(<Text>First</Text>));
  for (const afterMs of [5000, 400]) {
    jest.advanceTimersByTime(afterMs);
    await screen.rerender(later(<NeverReady />));
    expect(screen.getByText('First')).toBeOnTheScreen();
  }
  jest.advanceTimersByTime(101);
  await screen.rerender(later(<NeverReady />));
  expect(screen.getByText('Forced')).toBeOnTheScreen();
});

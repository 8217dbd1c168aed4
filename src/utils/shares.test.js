import fc from 'fast-check';
import { formatShares } from './shares';

test('a share that is not zero never reads 0.0%, nor the rest 100.0%', () => {
  expect([0, 1, 10, 5000].map(part => formatShares([part, 10000 - part]).join(' '))).toEqual([
    '0.0% 100.0%',
    '<0.1% >99.9%',
    '0.1% 99.9%',
    '50.0% 50.0%',
  ]);
});

test('shares add up to 100.0, where rounding each would give 100.1', () => {
  expect(formatShares([5713, 21, 20, 6])).toEqual(['99.2%', '0.4%', '0.3%', '0.1%']);
  expect(formatShares([9968, 16, 16])).toEqual(['99.7%', '0.2%', '0.1%']);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 10, max: 2000 }), { minLength: 1, maxLength: 4 }), parts => {
      expect(formatShares(parts).reduce((sum, share) => sum + parseFloat(share), 0)).toBeCloseTo(100, 5);
    }),
  );
});

import * as fc from 'fast-check';

import { computeTicks, resolveTap } from '../../src/components/charts/chartGeometry';

const MARKS = [100, 140].map((x) => ({ left: x, right: x, top: 50, bottom: 50 }));

test('computeTicks encloses any extent in two to four distinct whole values', () => {
  const values = fc.double({ min: 0, max: 5_000_000, noNaN: true });

  fc.assert(
    fc.property(values, values, (first, second) => {
      const ticks = computeTicks(Math.min(first, second), Math.max(first, second));

      expect([2, 3, 4]).toContain(new Set(ticks.filter(Number.isInteger)).size);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(first, second));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(first, second));
    }),
    { seed: 1 },
  );
});

test('resolveTap selects the nearest mark', () => {
  expect(resolveTap({ x: 125, y: 50 }, MARKS, 0)).toBe(1);
});

test.each([
  { distance: 22, expectedIndex: 0 },
  { distance: 23, expectedIndex: null },
])('resolveTap returns $expectedIndex at $distance pt from a mark', ({ distance, expectedIndex }) => {
  expect(resolveTap({ x: 100, y: 50 + distance }, MARKS, null)).toBe(expectedIndex);
});

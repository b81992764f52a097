import { buildSpeedCurve } from '../../src/domain/curves';

function buildCurve(paces, elapsedSeconds = paces.length * 5) {
  return buildSpeedCurve(
    paces.map((jpm, index) => ({ offsetSec: index * 5, jpm })),
    elapsedSeconds,
  );
}

test('buckets one jump apart are drawn level and keep their measured value', () => {
  expect(buildCurve([120, 132, 120, 132]).slice(1, 3)).toEqual([
    { offsetSec: 5, value: 132, plottedValue: 126 },
    { offsetSec: 10, value: 120, plottedValue: 126 },
  ]);
});

test('a break keeps its edges', () => {
  expect(buildCurve([120, 0, 120]).map((point) => point.plottedValue)).toEqual([120, 0, 120]);
});

test('a partial last bucket is left out', () => {
  expect(buildCurve([120, 120, 24], 11).map((point) => point.value)).toEqual([120, 120]);
});

test('two hours are averaged over 90 s, breaks included', () => {
  const curve = buildCurve(Array.from({ length: 1440 }, (_, index) => (index % 3 === 0 ? 0 : 120)));

  expect(curve).toHaveLength(80);
  expect(curve[1]).toEqual({ offsetSec: 90, value: 80, plottedValue: 80 });
});

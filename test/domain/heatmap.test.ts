import { buildHeatmap } from '../../src/domain/heatmap';
import { buildDailyStats } from '../support/buildDailyStats';

const SUNDAY = 0;
const MONDAY = 1;

function listShades(totals, olderJumpsByDate = {}) {
  const jumpsByDate = Object.fromEntries(totals.map((jumps, index) => [`2027-01-0${index + 1}`, jumps]));
  const cells = buildHeatmap(buildDailyStats({ ...olderJumpsByDate, ...jumpsByDate }), '2027-01-08', SUNDAY);
  return cells.filter((cell) => cell.jumps > 0).map((cell) => cell.shade);
}

test('shades follow the quartiles of the days with jumps', () => {
  expect(listShades([10, 20, 30, 40, 50, 60, 70, 8000])).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
});

test('equal totals share a shade', () => {
  expect(listShades([10, 50, 50, 90])).toEqual([1, 3, 3, 4]);
});

test('totals that are all equal take the strongest shade', () => {
  expect(listShades([50, 50, 50])).toEqual([4, 4, 4]);
});

test('a day before the last 365 does not move the quartiles', () => {
  expect(listShades([10, 20], { '2026-01-08': 9000 })).toEqual([2, 4]);
});

test.each([
  [SUNDAY, 5],
  [MONDAY, 4],
])('with firstWeekday %i, a Friday is in row %i', (firstWeekday, expectedRow) => {
  expect(buildHeatmap([], '2027-01-08', firstWeekday).at(-1).weekdayIndex).toBe(expectedRow);
});

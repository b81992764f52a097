import { parseTrueCount } from '../../src/domain/countingReport';

test.each([
  ['', null],
  [' 250 ', 250],
  ['0', 0],
  ['２５０', 250],
  ['1,250', 1250],
  ['12,5', 'invalid'],
  ['12.5', 'invalid'],
  ['-3', 'invalid'],
])('parseTrueCount reads "%s" as %s', (text, expected) => {
  expect(parseTrueCount(text)).toBe(expected);
});

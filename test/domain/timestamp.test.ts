import { formatTimestamp, getUtcOffsetMinutes } from '../../src/domain/timestamp';

test('formatTimestamp keeps the instant in whole seconds', () => {
  const timestamp = formatTimestamp(new Date('2027-01-08T07:30:15.900Z'));

  expect(new Date(timestamp)).toEqual(new Date('2027-01-08T07:30:15Z'));
});

test.each([
  ['2027-01-08T07:30:00Z', 0],
  ['2027-01-08T07:30:00+05:45', 345],
  ['2027-01-08T07:30:00-03:30', -210],
])('getUtcOffsetMinutes of %s is %i', (timestamp, expectedMinutes) => {
  expect(getUtcOffsetMinutes(timestamp)).toBe(expectedMinutes);
});

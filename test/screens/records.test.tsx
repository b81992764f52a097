import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/renderApp';

const SPRINT = { mode: 'timed', jumps: 95, activeSeconds: 30 };
const BROKEN_STREAK = ['01', '02', '03'].map((day) => ({ startedAt: `2027-01-${day}T07:30:00+00:00`, jumps: 600 }));

beforeEach(async () => {
  await renderApp({ sessions: [...BROKEN_STREAK, SPRINT] });
  await openTab('Records');
});

test.each([/Best pace/, /30 sec/])('%s opens the session that set it', async (recordName) => {
  await pressButton(recordName);

  expect(screen.getByRole('heading', { name: 'Timed' })).toBeOnTheScreen();
});

test('a streak badge stays earned after the streak ends', () => {
  expect(screen.getByLabelText('3 days: Earned')).toBeOnTheScreen();
});

test('progress to the next streak badge counts the current streak', () => {
  expect(screen.getByText('1 of 7')).toBeOnTheScreen();
});

test('progress to the next lifetime milestone counts every jump', () => {
  expect(screen.getByText('1,895 of 10,000')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createTestUuid } from '../support/buildSession';
import {
  countHeatmapCells,
  openTab,
  performAccessibilityAction,
  performAction,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

const RECORD_SESSION = { id: createTestUuid(), startedAt: '2026-12-30T07:30:00+00:00', mode: 'timed', jumps: 900 };

async function renderSessions() {
  await renderApp({
    sessions: [RECORD_SESSION, { jumps: 200 }, { startedAt: '2027-01-07T18:05:00+09:00', jumps: 350 }],
  });
  await openTab('Sessions');
}

function pressSwipeAction() {
  return performAction(() =>
    fireEvent.press(screen.getByTestId(`delete-${RECORD_SESSION.id}`, { includeHiddenElements: true })),
  );
}

describe('acceptance 11: deleting a session', () => {
  beforeEach(async () => {
    await renderSessions();
    await pressSwipeAction();
    await pressButton('Delete');
  });

  test('removes it from the list', () => {
    expect(screen.queryByRole('button', { name: /Timed/ })).toBeNull();
  });

  test('empties its heatmap cell', async () => {
    await openTab('Dashboard');

    expect(countHeatmapCells(0)).toBe(363);
  });

  test('passes its record to the next best session', async () => {
    await openTab('Records');

    expect(screen.getByRole('button', { name: /Most jumps/ })).toHaveTextContent(/^350/);
  });
});

test('rows are newest first, each at the local time where it was recorded', async () => {
  await renderSessions();

  const rows = screen.getAllByRole('button', { name: /Free Jump|Timed/ });

  expect(rows[0]).toHaveTextContent(/Today · 7:30\sAM/);
  expect(rows[1]).toHaveTextContent(/Yesterday · 6:05\sPM/);
  expect(rows[2]).toHaveTextContent(/Wed, Dec 30 · 7:30\sAM/);
});

test('a month heading shows its total', async () => {
  await renderSessions();

  expect(screen.getByText('550 jumps')).toBeOnTheScreen();
});

test('a mode chip hides the other modes', async () => {
  await renderSessions();

  await selectOption('Timed');

  expect(screen.getAllByRole('button', { name: /Free Jump|Timed/ })).toHaveLength(1);
});

test('a mode without sessions says so', async () => {
  await renderSessions();

  await selectOption('Interval');

  expect(screen.getByText('No Interval sessions')).toBeOnTheScreen();
});

test('Cancel keeps the session', async () => {
  await renderSessions();
  await pressSwipeAction();

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: /Timed/ })).toBeOnTheScreen();
});

test("VoiceOver's delete action asks for confirmation", async () => {
  await renderSessions();

  await performAccessibilityAction(screen.getByRole('button', { name: /Timed/ }), 'delete');

  expect(screen.getByText('Delete this session?')).toBeOnTheScreen();
});

test.each([
  { haptics: true, expectedCount: 1 },
  { haptics: false, expectedCount: 0 },
])('deletion plays $expectedCount haptics when the setting is $haptics', async ({ haptics, expectedCount }) => {
  await renderSessions();
  await openTab('Settings');
  await performAction(() => fireEvent(screen.getByLabelText('Haptics'), 'valueChange', haptics));
  await openTab('Sessions');

  await pressSwipeAction();
  await pressButton('Delete');

  expect(notificationAsync).toHaveBeenCalledTimes(expectedCount);
});

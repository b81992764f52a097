import { fireEvent, screen } from '@testing-library/react-native';

import { buildSessionFile } from '../support/buildSession';
import {
  advanceTimers,
  CHART_WIDTH,
  countHeatmapCells,
  createAppServices,
  performAccessibilityAction,
  performAction,
  pressButton,
  renderApp,
  returnToForeground,
  tapChart,
} from '../support/renderApp';

const EMPTY_MESSAGE = 'Start your first session on your watch.';

test('acceptance 1: a fresh install shows the empty message and a blank heatmap', async () => {
  await renderApp();

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect([0, 1, 2, 3, 4].map(countHeatmapCells)).toEqual([365, 0, 0, 0, 0]);
});

test('acceptance 9: sessions on three consecutive days ending today show a streak of 3', async () => {
  await renderApp({ sessions: ['06', '07', '08'].map((day) => ({ startedAt: `2027-01-${day}T07:30:00+00:00` })) });

  expect(screen.getByLabelText(/^Streak: 3 days/)).toBeOnTheScreen();
});

test('a file that arrives while the Dashboard is open adds to the ring', async () => {
  const { watchInbox } = await renderApp({ sessions: [{ jumps: 200 }] });

  await performAction(() => watchInbox.deliverFile(JSON.stringify(buildSessionFile({ jumps: 150 }))));

  expect(screen.getByLabelText('350 of 500 jumps')).toBeOnTheScreen();
});

test('slow storage shows skeleton cards instead of the empty message', async () => {
  const services = createAppServices();
  services.keyValueStore.setMode('slow');

  await renderApp({ services });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('Retry on the read error shows the history once storage works', async () => {
  const services = createAppServices();
  services.keyValueStore.setMode('readsFail');
  await renderApp({ services, sessions: [{ jumps: 200 }] });

  services.keyValueStore.setMode('working');
  await pressButton('Retry');

  expect(screen.getByLabelText('200 of 500 jumps')).toBeOnTheScreen();
});

test('Retry on the failed write stores the session', async () => {
  const { keyValueStore, watchInbox } = await renderApp();
  keyValueStore.setMode('writesFail');
  await performAction(() => watchInbox.deliverFile(JSON.stringify(buildSessionFile({ jumps: 200 }))));

  keyValueStore.setMode('working');
  await pressButton('Retry');

  expect(screen.getByLabelText('200 of 500 jumps')).toBeOnTheScreen();
});

test('the ring returns to 0 at midnight', async () => {
  const services = createAppServices();
  services.clock.setNow('2027-01-08T23:59:30');
  await renderApp({ services, sessions: [{ jumps: 200 }] });

  services.clock.setNow('2027-01-09T00:00:00');
  await advanceTimers(30_000);

  expect(screen.getByLabelText('0 of 500 jumps')).toBeOnTheScreen();
});

test('the streak ends when the app returns to the foreground after a missed day', async () => {
  const { clock } = await renderApp({ sessions: [{}] });

  clock.setNow('2027-01-10T09:00:00');
  await returnToForeground();

  expect(screen.getByLabelText('Streak: 0 days, Best 1 day')).toBeOnTheScreen();
});

test("a tap on a bar opens that day's sessions", async () => {
  await renderApp({ sessions: [{ startedAt: '2027-01-02T07:30:00+00:00', mode: 'timed' }, {}] });

  await tapChart('Last 7 days', { x: 10, y: 60 });

  expect(screen.getByRole('button', { name: /Timed/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Free Jump/ })).toBeNull();
});

test('a tap on the heatmap opens the nearest day', async () => {
  await renderApp({ sessions: [{}] });

  await tapChart('Past year', { x: CHART_WIDTH, y: 0 });

  expect(screen.getByText('Sun, Jul 5, 2026')).toBeOnTheScreen();
});

test('VoiceOver steps back through the days of the heatmap', async () => {
  await renderApp({ sessions: [{ startedAt: '2027-01-07T07:30:00+00:00', jumps: 320 }] });
  const heatmap = screen.getByRole('adjustable', { name: 'Past year' });

  await performAccessibilityAction(heatmap, 'decrement');

  expect(heatmap).toHaveAccessibilityValue({ text: 'Thursday, January 7: 320 jumps' });
});

test('the day stepper stops at today', async () => {
  await renderApp({ sessions: [{}] });

  await performAction(() => fireEvent(screen.getByRole('adjustable', { name: 'Last 7 days' }), 'accessibilityTap'));

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test.each(['Reload workout data', 'Dismiss: Used Ropebeat before?'])(
  '"%s" removes the reload card',
  async (buttonName) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.queryByText('Used Ropebeat before?')).toBeNull();
  },
);

test('the empty state says when no watch is paired', async () => {
  const { watchInbox } = await renderApp();

  await performAction(() => watchInbox.setStatus({ isPaired: false, isWatchAppInstalled: false }));

  expect(screen.getByText('No Apple Watch is paired')).toBeOnTheScreen();
});

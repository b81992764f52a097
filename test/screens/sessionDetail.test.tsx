import { fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '../../src/services/storageKeys';
import { buildSessionFile } from '../support/buildSession';
import { performAction, pressButton, renderApp, renderSessionDetail, tapChart } from '../support/renderApp';

/** The default session is a flat 120 a minute on an axis that ends at 150. */
const POINT_ON_CURVE = { x: 0, y: 56 };
const EMPTY_AREA = { x: 140, y: 135 };

test('acceptance 10: a tap on the speed curve shows its value, and a tap on an empty area hides it', async () => {
  await renderSessionDetail();

  await tapChart('Speed', POINT_ON_CURVE);
  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent('120/min0:00');

  await tapChart('Speed', EMPTY_AREA);
  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

test('a second tap on the same point hides its value', async () => {
  await renderSessionDetail();
  await tapChart('Speed', POINT_ON_CURVE);

  await tapChart('Speed', POINT_ON_CURVE);

  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

test('a tap outside the chart hides its value', async () => {
  await renderSessionDetail();
  await tapChart('Speed', POINT_ON_CURVE);

  await performAction(() => fireEvent.press(screen.getByText('Runs')));

  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

test('a badge says by how much the record was beaten', async () => {
  await renderApp({ sessions: [{ startedAt: '2027-01-07T07:30:00+00:00', jumps: 376 }, { jumps: 412 }] });

  await pressButton(/Most jumps/);

  expect(screen.getByText('412 in a row, 36 more than before')).toBeOnTheScreen();
});

test('300 runs start collapsed and expand on request', async () => {
  await renderSessionDetail({ jumps: 3000, longestRun: 10 });
  expect(screen.getAllByLabelText(/^Run \d/)).toHaveLength(6);

  await pressButton('Show all 300');

  expect(screen.getAllByLabelText(/^Run \d/)).toHaveLength(300);
});

test('total energy is active plus resting energy', async () => {
  await renderSessionDetail({ activeKcal: 112.4, restingKcal: 14.4 });

  expect(screen.getByLabelText('Total energy: 126 kcal, 14 kcal resting')).toBeOnTheScreen();
});

test('energy that was not measured shows a dash', async () => {
  await renderSessionDetail({ activeKcal: null, restingKcal: null });

  expect(screen.getByLabelText('Active energy: – kcal, Not measured')).toBeOnTheScreen();
});

test('elapsed time includes pauses', async () => {
  await renderSessionDetail({ activeSeconds: 300, pausedSeconds: 45 });

  expect(screen.getByLabelText('Elapsed time: 5:45')).toBeOnTheScreen();
});

test('an Interval session lists the count of each set', async () => {
  const intervalPlan = { jumpSec: 20, restSec: 0, sets: 2, setsDone: 2, jumpCountsBySet: [49, 52] };

  await renderSessionDetail({ mode: 'interval', jumps: 101, activeSeconds: 40 }, { intervalPlan });

  expect(screen.getByLabelText('Set 2, 52 jumps')).toBeOnTheScreen();
});

test.each([
  [{ avgHr: null, maxHr: null }, /No heart rate was recorded/],
  [{ status: 'recovered' }, 'Recovered'],
  [{ mode: 'target', jumps: 600, targetCount: 600 }, 'Reached'],
  [{ mode: 'target', jumps: 600, targetCount: 1000 }, 'Ended early'],
])('a session with %j shows "%s"', async (sessionOverrides, expectedText) => {
  await renderSessionDetail(sessionOverrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry reads a detail whose first read failed', async () => {
  const { keyValueStore } = await renderApp({ sessions: [{}] });
  keyValueStore.setMode('readsFail');
  await pressButton(/Most jumps/);

  keyValueStore.setMode('working');
  await pressButton('Retry');

  expect(screen.getByRole('adjustable', { name: 'Speed' })).toBeOnTheScreen();
});

test('deleting the open session returns to the previous screen', async () => {
  await renderSessionDetail();

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(screen.getByText('Start your first session on your watch.')).toBeOnTheScreen();
});

test('a corrupt detail offers the reload, which brings back the speed curve', async () => {
  const file = buildSessionFile();
  const { healthStore, keyValueStore } = await renderApp({ files: [file] });
  healthStore.addSessionFile(JSON.stringify(file));
  await keyValueStore.setItem(STORAGE_KEYS.session(file.session.id), '{"truncated');
  await pressButton(/Most jumps/);

  await pressButton('Reload workout data');

  expect(screen.getByRole('adjustable', { name: 'Speed' })).toBeOnTheScreen();
});

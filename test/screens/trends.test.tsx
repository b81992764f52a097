import { screen, within } from '@testing-library/react-native';

import * as chartTouchAreaModule from '../../src/components/charts/ChartTouchArea';
import * as trendsModule from '../../src/domain/trends';
import { openTab, pressButton, renderApp, selectOption, tapChart } from '../support/renderApp';

const FRIDAY_BAR = { x: 223, y: 140 };

async function renderTrends() {
  await renderApp({ sessions: [{ startedAt: '2026-12-30T07:30:00+00:00', jumps: 400 }, { jumps: 600 }] });
  await openTab('Trends');
}

function getJumpsCard() {
  return within(screen.getByTestId('trend-jumps'));
}

test("a week's total is compared with the previous week", async () => {
  await renderTrends();

  expect(getJumpsCard().getByLabelText('Change: +50%')).toBeOnTheScreen();
});

test('the stepper moves to the previous month', async () => {
  await renderTrends();
  await selectOption('Month');

  await pressButton('Previous');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(getJumpsCard().getByLabelText('Total: 400')).toBeOnTheScreen();
});

test('the stepper stops at the period of the first session', async () => {
  await renderTrends();
  await selectOption('Year');

  await pressButton('Previous');

  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('a tap on a bar shows its value', async () => {
  await renderTrends();

  await tapChart('Total jumps', FRIDAY_BAR);

  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent('600 jumpsFri, Jan 8');
});

test('a change of period hides the selected value', async () => {
  await renderTrends();
  await tapChart('Total jumps', FRIDAY_BAR);

  await pressButton('Previous');

  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

test('selecting a value re-renders only its chart', async () => {
  const chartSpy = jest.spyOn(chartTouchAreaModule, 'ChartTouchArea');
  const computeTrendSpy = jest.spyOn(trendsModule, 'computeTrend');
  await renderTrends();
  jest.clearAllMocks();

  await tapChart('Total jumps', FRIDAY_BAR);

  expect(chartSpy.mock.calls.map(([props]) => props.label)).toEqual(['Total jumps']);
  expect(computeTrendSpy).not.toHaveBeenCalled();
});

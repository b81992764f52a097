import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  openTab,
  performAction,
  pressButton,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

async function renderExpiredTrial() {
  const services = await renderApp({ sessions: [{ mode: 'interval' }] });
  services.clock.setNow('2027-01-15T12:00:00');
  await returnToForeground();
  return services;
}

async function openUnlockSheet() {
  await openTab('Trends');
  await pressButton('Unlock forever');
}

test('the trial terms show on the first launch', async () => {
  await renderApp();

  expect(screen.getByText(/Everything is free for 7 days/)).toBeOnTheScreen();
});

test('Settings counts down the days of the trial', async () => {
  const { clock } = await renderApp();
  await openTab('Settings');

  clock.setNow('2027-01-14T13:00:00');
  await advanceTimers(60_000);

  expect(screen.getByText('1 day left')).toBeOnTheScreen();
});

test('after the trial, Share card is locked and shares nothing', async () => {
  const { imageSharer } = await renderExpiredTrial();
  await pressButton(/Most jumps/);

  await pressButton('Share card');
  await advanceTimers(1000);

  expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
  expect(imageSharer.shareView).not.toHaveBeenCalled();
});

test('after the trial, a past Interval session stays readable', async () => {
  await renderExpiredTrial();

  await pressButton(/Most jumps/);

  expect(screen.getByLabelText('Set 1, 600 jumps')).toBeOnTheScreen();
});

test('after the trial, the export stays free', async () => {
  const { documents } = await renderExpiredTrial();
  await openTab('Settings');

  await pressButton(/Export as CSV/);

  expect(documents.sharedDocuments).toHaveLength(1);
});

test("a purchase at the store's price opens Trends", async () => {
  await renderExpiredTrial();
  await openUnlockSheet();

  await pressButton('Unlock for $4.99');
  await pressButton('Done');

  expect(screen.getByRole('radio', { name: 'Week' })).toBeOnTheScreen();
});

test.each([
  ['pending', /Waiting for approval/],
  ['cancelled', /not charged/],
  ['failed', /didn’t go through/],
  ['unreachable', /Can’t reach the App Store/],
])('a purchase that is %s has its own message', async (mode, expectedMessage) => {
  const { billing } = await renderExpiredTrial();
  await openUnlockSheet();
  billing.setMode(mode);

  await pressButton('Unlock for $4.99');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a purchase in progress disables the button', async () => {
  const { billing } = await renderExpiredTrial();
  await openUnlockSheet();
  billing.setMode('slow');

  await pressButton('Unlock for $4.99');

  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeDisabled();
});

test('an approval that arrives later unlocks the open sheet', async () => {
  const { billing } = await renderExpiredTrial();
  await openUnlockSheet();

  await performAction(() => billing.setMode('unlocked'));

  expect(screen.getByRole('alert')).toHaveTextContent('Unlocked. Thank you!');
});

test.each([
  ['unlocked', 'Your purchase is restored.'],
  ['locked', 'No purchase was found for this Apple Account.'],
])('Restore purchase reports a store status of %s', async (status, expectedMessage) => {
  const { billing } = await renderExpiredTrial();
  jest.spyOn(billing, 'restore').mockResolvedValue(status);
  await openUnlockSheet();

  await pressButton('Restore purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

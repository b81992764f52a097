import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from '../support/phone';

/** A file that `record-session` wrote from a real wrist recording. */
const SESSION_FILE_PATH = process.env.RECORDED_SESSION_FILE ?? 'test/fixtures/sessions/pamap2-free.json';

test('a recorded session delivered to a fresh install shows its count', async ({ page, phone }) => {
  const { session } = JSON.parse(readFileSync(SESSION_FILE_PATH, 'utf8'));
  await phone.launchScenario('fresh', `${session.startedAt.slice(0, 'yyyy-MM-dd'.length)}T23:00:00Z`);

  await phone.pickFile(SESSION_FILE_PATH, () => phone.pressDevButton('Deliver from the watch', 'Session file…'));

  await expect(page.getByRole('img', { name: /of 500 jumps/ })).toHaveText(`${session.jumps}of 500 jumps`);
});

test('acceptance 1: a fresh install shows the empty message and a blank heatmap', async ({ page, phone }) => {
  await phone.launchScenario('fresh');

  await expect(page.getByText('Start your first session on your watch.')).toBeVisible();
  await expect(page.getByTestId(/heatmap-shade-[1-4]/).and(page.locator('[d^=M]'))).toHaveCount(0);
});

test('acceptance 9: three consecutive days ending today show a streak of 3', async ({ page, phone }) => {
  await phone.launchScenario('trial');

  await expect(page.getByLabel(/^Streak: 3 days/)).toBeVisible();
});

test('a tap on a bar opens its day', async ({ page, phone }) => {
  await phone.launchScenario('trial');

  await phone.tapChart('Last 7 days', 0.69, 0.6);

  await expect(page.getByRole('heading', { name: 'Thu, Jan 7, 2027' })).toBeVisible();
});

test('a tab keeps its scroll position', async ({ page, phone }) => {
  await phone.launchScenario('trial');
  await page.getByText('Personal records').scrollIntoViewIfNeeded();

  await phone.openTab('Settings');
  await phone.openTab('Dashboard');

  await expect(page.getByText('Personal records')).toBeInViewport();
});

test('a press on the selected tab scrolls it to the top', async ({ page, phone }) => {
  await phone.launchScenario('trial');
  await page.getByText('Personal records').scrollIntoViewIfNeeded();

  await phone.openTab('Dashboard');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
});

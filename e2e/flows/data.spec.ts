import { expect } from '@playwright/test';

import { test } from '../support/phone';

test('a delivered session is still there after a restart', async ({ page, phone }) => {
  await phone.launchScenario('fresh');
  await phone.pressDevButton('Deliver from the watch', 'New workout');
  await expect(page.getByText('1 session')).toBeVisible();

  await page.reload();

  await expect(page.getByText('1 session')).toBeVisible();
});

test('a backup restores the same totals on a fresh install', async ({ page, phone }) => {
  await phone.launchScenario('trialExpired');
  const expectedTotals = await page.getByLabel(/^All time/).textContent();
  await phone.openTab('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), phone.pressButton(/^Back up/)]);

  await phone.launchScenario('fresh');
  await phone.openTab('Settings');
  await phone.pickFile(await download.path(), () => phone.pressButton('Restore a backup'));

  await phone.openTab('Dashboard');
  await expect(page.getByLabel(/^All time/)).toHaveText(expectedTotals);
});

test('a new phone rebuilds its sessions from Health, with their speed curves', async ({ phone }) => {
  await phone.launchScenario('newPhone');

  await phone.pressButton('Reload workout data');
  await phone.pressButton('Most jumps');

  await expect(phone.getChart('Speed')).toBeVisible();
});

test('a purchase unlocks Trends across a restart', async ({ page, phone }) => {
  await phone.launchScenario('trialExpired');
  await phone.openTab('Trends');
  await phone.pressButton('Unlock forever');
  await phone.pressButton('Unlock for $4.99');
  await phone.pressButton('Done');

  await page.reload();
  await phone.openTab('Trends');

  await expect(phone.getChart('Total jumps')).toBeVisible();
});

import { expect } from '@playwright/test';

import { NOW, test } from '../support/phone';

/** The screen coordinates of the middle of an SVG path. */
function getPathMidpoint(path) {
  const { x, y } = path.getPointAtLength(path.getTotalLength() / 2).matrixTransform(path.getScreenCTM());
  return { x, y };
}

/** The size of an image, and its mean brightness from 0 to 255. */
async function measureImage(image) {
  await image.decode();
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const channels = context.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 !== 3);
  return { width, height, brightness: channels.reduce((sum, value) => sum + value, 0) / channels.length };
}

test('acceptance 10: a tap on the speed curve shows its value, and a tap on an empty area hides it', async ({
  page,
  phone,
}) => {
  await phone.launchScenario('edgeCases');
  await phone.pressButton('Most jumps');
  await phone.getChart('Speed').hover();

  const { x, y } = await phone.getChart('Speed').locator('path').last().evaluate(getPathMidpoint);
  await page.mouse.click(x, y);
  await expect(page.getByTestId('chart-tooltip')).toHaveText(/^\d+\/min/);

  await phone.tapChart('Speed', 0.5, 0.82);
  await expect(page.getByTestId('chart-tooltip')).toBeHidden();
});

test('acceptance 11: a deleted session leaves the list, the heatmap and the records', async ({ page, phone }) => {
  await phone.launchScenario('edgeCases');
  await phone.openTab('Sessions');

  const swipedRow = await phone.swipeToDelete('7,400');
  await swipedRow.pressDelete();
  await phone.pressButton('Delete');

  await expect(page.getByRole('button', { name: /jumps/ })).toHaveCount(2);
  await phone.openTab('Dashboard');
  await expect(page.getByText('2 active days')).toBeVisible();
  await expect(phone.getButton('Most jumps')).toContainText('640');
});

test('acceptance 12: Share card opens a dark 1080 px image in the share sheet', async ({ page, phone }) => {
  await phone.launchScenario('trial');
  await phone.pressButton('Most jumps');

  await phone.pressButton('Share card');

  const image = await page.getByRole('dialog', { name: 'Share sheet' }).locator('img').evaluate(measureImage);
  expect(image).toMatchObject({ width: 1080, height: 1350 });
  expect(image.brightness).toBeGreaterThan(20);
  expect(image.brightness).toBeLessThan(64);
});

test('leaving a report with typed notes asks first', async ({ page, phone }) => {
  await phone.launchScenario('trial');
  await phone.pressButton('Most jumps');
  await phone.pressButton('Report counting issue');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Too few');

  await phone.goBack();
  await phone.pressButton('Keep editing');

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Too few');
});

test('a tap that lands as the confirmation opens deletes nothing', async ({ page, phone }) => {
  await phone.launchScenario('trial');
  await phone.openTab('Sessions');
  const swipedRow = await phone.swipeToDelete(/Today/);
  await page.clock.pauseAt(Date.parse(NOW) + 600_000);

  await swipedRow.pressDelete();
  await phone.getButton('Delete').click({ force: true });

  await expect(page.getByRole('dialog')).toContainText('Delete this session?');
});

test('the session list stays virtualised behind an open session', async ({ page, phone }) => {
  await phone.launchScenario('demo');
  await phone.openTab('Sessions');

  await phone.pressButton(/Today/);

  await expect(phone.getChart('Speed')).toBeVisible();
  expect(await page.getByTestId(/^delete-/).count()).toBeLessThan(50);
});

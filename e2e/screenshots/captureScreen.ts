import { expect, type Page } from '@playwright/test';

const MAX_HEIGHT = 2600;
const LAYOUT_DELAY_MS = 250;

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true], [role=dialog]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

function listClippedTexts() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => !element.closest('[aria-hidden=true], [role=radiogroup]'))
    .filter(
      (element) => element.scrollWidth > element.clientWidth || element.getBoundingClientRect().right > innerWidth,
    )
    .map((element) => element.textContent);
}

/** Saves the screen, grown to its whole scroll height unless `isViewportOnly`, and fails on clipped text. */
export async function captureScreen(page: Page, path: string, { isViewportOnly = false } = {}) {
  const viewport = page.viewportSize();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const overflow = isViewportOnly ? 0 : await page.evaluate(measureScrollOverflow);
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + overflow, MAX_HEIGHT) });
  await page.screenshot({ path, style: '[aria-label="Open dev menu"] { display: none !important }' });
  expect.soft(await page.evaluate(listClippedTexts), `Clipped text in ${path}`).toEqual([]);
  await page.setViewportSize(viewport);
}

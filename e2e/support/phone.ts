import { test as baseTest, expect, type Page } from '@playwright/test';

export const NOW = '2027-01-08T18:00:00Z';
/** The first load waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 150_000;
/** Reanimated prints this in development whenever the setting is on. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

/** Drives the dev entry as a user would. */
class Phone {
  constructor(readonly page: Page) {}

  async launchScenario(scenarioName: string, now = NOW) {
    await this.page.clock.setSystemTime(now);
    await this.page.goto(`/?scenario=${scenarioName}`, { timeout: LAUNCH_TIMEOUT_MS });
    await expect(this.page.getByTestId('tab-bar')).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  openTab(name: string) {
    return this.page.getByTestId('tab-bar').getByRole('button', { name, exact: true }).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name }).first();
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  goBack() {
    return this.page.getByLabel(/back$/).locator('visible=true').click();
  }

  getChart(name: string) {
    return this.page.getByRole('slider', { name, exact: true });
  }

  /** `x` and `y` are fractions of the chart's size. */
  async tapChart(name: string, x: number, y: number) {
    const { width, height } = await this.getChart(name).boundingBox();
    await this.getChart(name).click({ position: { x: x * width, y: y * height } });
  }

  async swipeToDelete(rowName: string | RegExp) {
    const row = this.getButton(rowName);
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const actionCenter = [x + width - 42, y + height / 2] as const;
    await this.page.mouse.move(...actionCenter);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 3, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
    await expect.poll(async () => x - (await row.boundingBox()).x).toBeGreaterThan(80);
    return { pressDelete: () => this.page.mouse.click(...actionCenter) };
  }

  async pressDevButton(sectionName: string, name: string) {
    await this.pressButton('Open dev menu');
    await this.page
      .getByRole('group', { name: sectionName, exact: true })
      .getByRole('button', { name, exact: true })
      .click();
    await this.pressButton('Close dev menu');
  }

  async pickFile(path: string, openPicker: () => Promise<void>) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(path);
  }
}

/** A test also fails on a console warning or error, and on a request that leaves the dev server. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem =
        ['warning', 'error'].includes(message.type()) && !message.text().startsWith(REDUCED_MOTION_NOTICE);
      if (isProblem) problems.push(message.text());
    });
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(baseURL)) problems.push(request.url());
    });
    await runTest(new Phone(page));
    expect(problems).toEqual([]);
  },
});

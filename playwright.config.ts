import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PORT = 8090;
const chromiumPath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // CI stops Metro from watching files, so saving a screenshot does not refresh the page.
    env: { BROWSER: 'none', CI: '1' },
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});

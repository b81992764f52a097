// Renders the two app icons and the splash image from assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

const IMAGE_SIZE_PIXELS = 1024;
const MARK_SVG = readFileSync('assets/mark.svg', 'utf8');

const BASE_CSS = 'body { margin: 0; height: 100vh; display: grid; place-items: center }';
const GLOW_CSS = 'svg { filter: drop-shadow(0 0 44px #00ff8840) }';
const CSS_BY_OUTPUT_PATH = {
  'assets/icon.png': `${GLOW_CSS} svg { width: 80% }
    body { background: radial-gradient(circle at 50% 30%, #0f3d28, #0f1a15 55%, #0a0a0a) }`,
  // The background is lighter, because a black circle has no outline on the watch's black Home Screen.
  'assets/watch-icon.png': `${GLOW_CSS} svg { width: 75% }
    body { background: radial-gradient(circle at 50% 25%, #14583a, #16271f 75%) }`,
  'assets/splash.png': 'svg { width: 100% }',
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PIXELS, height: IMAGE_SIZE_PIXELS } });
for (const [path, css] of Object.entries(CSS_BY_OUTPUT_PATH)) {
  await page.setContent(`<!doctype html><style>${BASE_CSS} ${css}</style>${MARK_SVG}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();

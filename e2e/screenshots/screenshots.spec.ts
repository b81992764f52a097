import { captureScreen } from './captureScreen';
import { TOURS } from './tours';
import { LANGUAGES } from '../../src/domain/settings';
import { TRANSLATIONS } from '../../src/i18n/translations';
import { test } from '../support/phone';

const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const DEVICE_LOCALES = { en: 'en-US', ja: 'ja-JP', ko: 'ko-KR', 'zh-Hant': 'zh-TW', 'zh-Hans': 'zh-CN' };

for (const language of LANGUAGES) {
  for (const viewport of VIEWPORTS) {
    const variantName = `${language}-${viewport.width}`;
    test.describe(variantName, () => {
      test.use({ viewport, locale: DEVICE_LOCALES[language] });

      for (const { name, scenarioName, runTour } of TOURS) {
        test(name, async ({ page, phone }) => {
          const capture = (stateName, options) =>
            captureScreen(page, `screenshots/${variantName}/${stateName}.png`, options);
          await phone.launchScenario(scenarioName);
          await runTour({
            phone,
            strings: TRANSLATIONS[language],
            captureScreen: capture,
            captureViewport: (stateName) => capture(stateName, { isViewportOnly: true }),
          });
        });
      }
    });
  }
}

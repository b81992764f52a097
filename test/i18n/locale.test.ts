import { resolveLocale } from '../../src/i18n/locale';

const CALENDAR = { firstWeekday: 2, uses24hourClock: true };

function buildDeviceLocale(languageCode, languageRegionCode = null, languageScriptCode = null) {
  return { languageCode, languageRegionCode, languageScriptCode };
}

test.each([
  [['ja', 'JP'], 'ja'],
  [['zh', 'TW'], 'zh-Hant'],
  [['zh', 'HK'], 'zh-Hant'],
  [['zh', 'CN'], 'zh-Hans'],
  [['zh', 'HK', 'Hans'], 'zh-Hans'],
  [['yue', 'HK', 'Hant'], 'zh-Hant'],
  [['fr', 'FR'], 'en'],
])('the device locale %j selects %s', (subtags, expectedLanguage) => {
  expect(resolveLocale(null, [buildDeviceLocale(...subtags)], CALENDAR).language).toBe(expectedLanguage);
});

test("the device's second language is used when the app lacks its first", () => {
  expect(resolveLocale(null, [buildDeviceLocale('fr'), buildDeviceLocale('ko')], CALENDAR).language).toBe('ko');
});

test("a chosen language does not take the region of the device's language", () => {
  expect(resolveLocale('ja', [buildDeviceLocale('en', 'GB')], CALENDAR).formatTag).toBe('ja');
});

test("formats follow the device's region and calendar", () => {
  expect(resolveLocale(null, [buildDeviceLocale('en', 'GB')], CALENDAR)).toEqual({
    language: 'en',
    formatTag: 'en-GB',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

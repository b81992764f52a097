import type { Calendar, Locale as ExpoLocale } from 'expo-localization';

import { type Language, LANGUAGES } from '../domain/settings';

type DeviceLocale = Pick<ExpoLocale, 'languageCode' | 'languageScriptCode' | 'languageRegionCode'>;
type DeviceCalendar = Pick<Calendar, 'firstWeekday' | 'uses24hourClock'>;

export interface Locale {
  language: Language;
  /** The BCP 47 tag for dates and numbers, such as en-GB. */
  formatTag: string;
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: number;
  /** Null leaves the choice to `formatTag`. */
  uses24HourClock: boolean | null;
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function matchLanguage({ languageCode, languageScriptCode, languageRegionCode }: DeviceLocale): Language | undefined {
  if (languageCode !== 'zh' && languageCode !== 'yue') return LANGUAGES.find((language) => language === languageCode);
  if (languageScriptCode) return languageScriptCode === 'Hant' ? 'zh-Hant' : 'zh-Hans';
  return TRADITIONAL_CHINESE_REGIONS.includes(languageRegionCode ?? '') ? 'zh-Hant' : 'zh-Hans';
}

/** Without a `chosenLanguage`, takes the first of the device's languages that the app has. */
export function resolveLocale(
  chosenLanguage: Language | null,
  deviceLocales: readonly DeviceLocale[],
  calendar: DeviceCalendar,
): Locale {
  const language = chosenLanguage ?? deviceLocales.map(matchLanguage).find(Boolean) ?? 'en';
  const regionCode = deviceLocales.find((deviceLocale) => matchLanguage(deviceLocale) === language)?.languageRegionCode;
  return {
    language,
    formatTag: regionCode ? `${language}-${regionCode}` : language,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    uses24HourClock: calendar.uses24hourClock,
  };
}

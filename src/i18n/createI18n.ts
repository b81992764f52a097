import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from './locale';
import { createNumberFormatter } from './numberFormatter';
import { en } from './translations/en';
import { ja } from './translations/ja';
import { ko } from './translations/ko';
import type { Translation } from './translations/translation';
import { zhHans } from './translations/zhHans';
import { zhHant } from './translations/zhHant';
import type { Language } from '../domain/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, Translation> = { en, ja, ko, 'zh-Hant': zhHant, 'zh-Hans': zhHans };

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync` off, `init` finishes before it returns.
  void instance.init({
    lng: locale.language,
    resources: { [locale.language]: { translation: TRANSLATIONS[locale.language] } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', createNumberFormatter(locale).formatNumber);
  return instance;
}

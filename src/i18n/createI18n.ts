import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from './locale';
import { createNumberFormatter } from './numberFormatter';
import { TRANSLATIONS } from './translations';
import type { en } from './translations/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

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

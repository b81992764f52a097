import { useCalendars, useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createRequiredContext } from './createRequiredContext';
import { usePreferences } from '../hooks/usePreferences';
import { createI18n } from '../i18n/createI18n';
import { createDateFormatter, type DateFormatter } from '../i18n/dateFormatter';
import { type Locale, resolveLocale } from '../i18n/locale';
import { createNumberFormatter, type NumberFormatter } from '../i18n/numberFormatter';

export const [LocaleContext, useLocale] = createRequiredContext<Locale & DateFormatter & NumberFormatter>(
  'LocaleContext',
);

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { language } = usePreferences();
  const deviceLocales = useLocales();
  const [calendar] = useCalendars();

  const { i18n, contextValue } = useMemo(() => {
    const locale = resolveLocale(language, deviceLocales, calendar);
    return {
      i18n: createI18n(locale),
      contextValue: { ...locale, ...createDateFormatter(locale), ...createNumberFormatter(locale) },
    };
  }, [language, deviceLocales, calendar]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={contextValue}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

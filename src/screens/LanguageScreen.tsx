import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from '../components/common/RadioRow';
import { RowGroup } from '../components/common/RowGroup';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { ThemedText } from '../components/common/ThemedText';
import { useAppModel } from '../context/AppModelContext';
import { LANGUAGES } from '../domain/settings';
import { usePreferences } from '../hooks/usePreferences';
import { LANGUAGE_NAMES } from '../i18n/locale';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const appModel = useAppModel();
  const preferences = usePreferences();

  return (
    <ScreenScrollView>
      <RowGroup>
        {[null, ...LANGUAGES].map((language) => (
          <RadioRow
            key={language ?? 'device'}
            title={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
            isSelected={language === preferences.language}
            onSelect={() => void appModel.updatePreferences({ language })}
          />
        ))}
      </RowGroup>
      <ThemedText preset="caption" isCentered>
        {t('settings.languageNote')}
      </ThemedText>
    </ScreenScrollView>
  );
}

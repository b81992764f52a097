import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../hooks/usePreferences';
import { useWatchState } from '../../hooks/useWatchState';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { colors } from '../../theme/colors';
import { LanguagesIcon, WatchIcon } from '../../theme/icons';
import { Heading } from '../common/Heading';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = usePreferences();
  const watchState = useWatchState();
  return (
    <>
      <Heading level="section" title={t('settings.general')} />
      <RowGroup>
        <ListRow
          icon={LanguagesIcon}
          color={colors.time}
          title={t('settings.language')}
          subtitle={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon={WatchIcon}
          color={watchState === 'installed' ? colors.accent : colors.warning}
          title={t('watch.title')}
          subtitle={t(`watch.${watchState}`)}
        />
      </RowGroup>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReloadCard } from './ReloadCard';
import { colors } from '../../theme/colors';
import { TriangleAlertIcon } from '../../theme/icons';

export function QuarantineCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReloadCard
      icon={TriangleAlertIcon}
      color={colors.warning}
      title={t('errors.quarantineTitle')}
      body={t('errors.quarantineBody')}
    />
  );
}

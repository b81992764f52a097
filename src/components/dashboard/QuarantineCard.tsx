import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReloadCard } from './ReloadCard';
import { colors } from '../../theme/colors';
import { TriangleAlertIcon } from '../../theme/icons';

interface QuarantineCardProps {
  title?: string;
}

export function QuarantineCard({ title }: QuarantineCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ReloadCard
      icon={TriangleAlertIcon}
      color={colors.warning}
      title={title ?? t('errors.quarantineTitle')}
      body={t('errors.quarantineBody')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthReload } from '../../hooks/useHealthReload';
import { Button } from '../common/Button';
import { InfoCard, type InfoCardProps } from '../common/InfoCard';

export function ReloadCard(cardProps: InfoCardProps): ReactElement {
  const { t } = useTranslation();
  const { isRunning, progress, start } = useHealthReload();
  const runningLabel = progress ? t('common.progress', { ...progress }) : t('reload.running');
  return (
    <InfoCard {...cardProps}>
      <Button
        label={isRunning ? runningLabel : t('reload.title')}
        variant="secondary"
        isBusy={isRunning}
        onPress={start}
      />
    </InfoCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCard } from './ErrorCard';
import { SkeletonCards } from './SkeletonCards';
import { useAppModel } from '../../context/AppModelContext';
import { useHistory } from '../../hooks/useHistory';

/** What a screen shows while stored data is being read, or after the read has failed. */
export function HistoryPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const appModel = useAppModel();
  if (!useHistory().hasReadError) return <SkeletonCards />;
  return (
    <ErrorCard title={t('errors.readTitle')} body={t('errors.readBody')} onRetry={() => void appModel.refresh()} />
  );
}

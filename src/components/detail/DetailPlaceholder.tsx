import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetailState } from '../../hooks/useSessionDetail';
import { ErrorCard } from '../common/ErrorCard';
import { SkeletonCards } from '../common/SkeletonCards';

interface DetailPlaceholderProps {
  state: Exclude<SessionDetailState, { status: 'loaded' }>;
}

export function DetailPlaceholder({ state }: DetailPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'loading') return <SkeletonCards />;
  return <ErrorCard title={t('detail.readErrorTitle')} body={t('errors.readBody')} onRetry={state.retry} />;
}

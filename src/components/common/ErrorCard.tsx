import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyStateCard } from './EmptyStateCard';
import { colors } from '../../theme/colors';
import { TriangleAlertIcon } from '../../theme/icons';

interface ErrorCardProps {
  title: string;
  body: string;
  onRetry: () => void;
}

export function ErrorCard({ title, body, onRetry }: ErrorCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyStateCard icon={TriangleAlertIcon} color={colors.error} title={title} body={body}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyStateCard>
  );
}

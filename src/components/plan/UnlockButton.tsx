import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlockSheet } from './UnlockSheet';
import { useOverlays } from '../../context/OverlayContext';
import { Button } from '../common/Button';

interface UnlockButtonProps {
  label?: string;
  variant?: 'primary' | 'secondary';
}

export function UnlockButton({ label, variant }: UnlockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  return <Button label={label ?? t('plan.unlock')} variant={variant} onPress={() => showSheet(<UnlockSheet />)} />;
}

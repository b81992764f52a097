import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccess } from '../../context/ClockContext';
import { useOverlays } from '../../context/OverlayContext';
import { type StoreOutcome, usePurchase } from '../../hooks/usePurchase';
import type { Tone } from '../../theme/colors';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';

const OUTCOME_TONES: Record<StoreOutcome, Tone> = {
  unlocked: 'success',
  restored: 'success',
  pending: 'warning',
  cancelled: 'info',
  nothingToRestore: 'info',
  failed: 'error',
  unreachable: 'error',
};

export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const { price, activeRequest, outcome, sendRequest } = usePurchase();

  if (useAccess().kind === 'unlocked') {
    return (
      <>
        <StatusMessage
          tone="success"
          message={outcome === 'restored' ? t('plan.outcomes.restored') : t('plan.outcomes.unlocked')}
        />
        <Button label={t('common.done')} onPress={closeSheet} />
      </>
    );
  }

  return (
    <>
      {outcome && <StatusMessage tone={OUTCOME_TONES[outcome]} message={t(`plan.outcomes.${outcome}`)} />}
      <View>
        <Button
          label={price === null ? t('plan.unlock') : t('plan.unlockFor', { price })}
          isBusy={activeRequest === 'purchase'}
          isDisabled={activeRequest === 'restore'}
          onPress={() => void sendRequest('purchase')}
        />
        <Button
          label={t('plan.restore')}
          variant="plain"
          isBusy={activeRequest === 'restore'}
          isDisabled={activeRequest === 'purchase'}
          onPress={() => void sendRequest('restore')}
        />
      </View>
    </>
  );
}

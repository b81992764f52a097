import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReloadCard } from './ReloadCard';
import { useAppModel } from '../../context/AppModelContext';
import { useAccess } from '../../context/ClockContext';
import { usePreferences } from '../../hooks/usePreferences';
import { colors } from '../../theme/colors';
import { ClockIcon, HeartIcon } from '../../theme/icons';
import { InfoCard } from '../common/InfoCard';
import { UnlockButton } from '../plan/UnlockButton';

export function OnboardingCards(): ReactElement {
  const { t } = useTranslation();
  const appModel = useAppModel();
  const access = useAccess();
  const { isTrialCardDismissed, isReloadCardDismissed } = usePreferences();

  return (
    <>
      {access.kind === 'trial' && !isTrialCardDismissed && (
        <InfoCard
          icon={ClockIcon}
          color={colors.accent}
          title={t('plan.trialTitle')}
          body={t('plan.trialTerms')}
          onDismiss={() => void appModel.updatePreferences({ isTrialCardDismissed: true })}
        >
          <UnlockButton label={t('plan.seePrice')} variant="secondary" />
        </InfoCard>
      )}
      {!isReloadCardDismissed && (
        <ReloadCard
          icon={HeartIcon}
          color={colors.heartRate}
          title={t('reload.cardTitle')}
          body={t('reload.cardBody')}
          onDismiss={() => void appModel.updatePreferences({ isReloadCardDismissed: true })}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlockButton } from './UnlockButton';
import { useAccess } from '../../context/ClockContext';
import { TRIAL_DAYS } from '../../domain/trial';
import { colors } from '../../theme/colors';
import { ClockIcon, LockIcon, LockOpenIcon } from '../../theme/icons';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { kind, trialDaysLeft } = useAccess();

  if (kind === 'unlocked') {
    return (
      <Card tint={colors.accent}>
        <Heading title={t('plan.unlockedTitle')}>
          <Pill icon={LockOpenIcon} color={colors.accent} label={t('plan.unlocked')} />
        </Heading>
        <ThemedText preset="body">{t('plan.unlockedBody')}</ThemedText>
      </Card>
    );
  }

  if (kind === 'expired') {
    return (
      <Card tint={colors.warning}>
        <Heading title={t('plan.expiredTitle')}>
          <Pill icon={LockIcon} color={colors.warning} label={t('plan.locked')} />
        </Heading>
        <ThemedText preset="body">{t('plan.expiredBody')}</ThemedText>
        <UnlockButton />
      </Card>
    );
  }

  return (
    <Card tint={colors.accent}>
      <Heading title={t('plan.trialTitle')}>
        <Pill icon={ClockIcon} color={colors.accent} label={t('plan.daysLeft', { count: trialDaysLeft })} />
      </Heading>
      <ProgressBar value={trialDaysLeft} maximum={TRIAL_DAYS} />
      <ThemedText preset="body">{t('plan.trialTerms')}</ThemedText>
      <UnlockButton />
    </Card>
  );
}

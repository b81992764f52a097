import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAID_FEATURE_SYMBOLS, type PaidFeature } from './paidFeatures';
import { UnlockButton } from './UnlockButton';
import { colors } from '../../theme/colors';
import { LockIcon } from '../../theme/icons';
import { EmptyStateCard } from '../common/EmptyStateCard';
import { Pill } from '../common/Pill';

interface LockedFeatureCardProps {
  feature: PaidFeature;
}

export function LockedFeatureCard({ feature }: LockedFeatureCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyStateCard
      {...PAID_FEATURE_SYMBOLS[feature]}
      title={t(`plan.features.${feature}.body`)}
      body={t('plan.expiredBody')}
    >
      <View style={styles.badge}>
        <Pill icon={LockIcon} color={colors.warning} label={t('plan.expiredTitle')} />
      </View>
      <UnlockButton />
    </EmptyStateCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});

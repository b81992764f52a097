import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuarantineCard } from './QuarantineCard';
import { useHistory } from '../../hooks/useHistory';
import { useWatchState } from '../../hooks/useWatchState';
import { colors } from '../../theme/colors';
import { CheckIcon, WatchIcon } from '../../theme/icons';
import { EmptyStateCard, type EmptyStateCardProps } from '../common/EmptyStateCard';
import { Pill } from '../common/Pill';

/** The empty state of a tab. A history that is empty because its data was quarantined says that instead. */
export function FirstSessionCard(cardProps: EmptyStateCardProps): ReactElement {
  const { t } = useTranslation();
  const watchState = useWatchState();
  const isInstalled = watchState === 'installed';
  if (useHistory().hasQuarantinedSessions) return <QuarantineCard />;

  return (
    <EmptyStateCard {...cardProps}>
      <View style={styles.status}>
        <Pill
          icon={isInstalled ? CheckIcon : WatchIcon}
          color={isInstalled ? colors.accent : colors.warning}
          label={t(`watch.${watchState}`)}
        />
      </View>
    </EmptyStateCard>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoalRing } from './GoalRing';
import { useLocale } from '../../context/LocaleContext';
import type { DailyStat } from '../../domain/dailyStats';
import { computePace } from '../../domain/metrics';
import { usePreferences } from '../../hooks/usePreferences';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Card } from '../common/Card';
import { Measurement } from '../common/Measurement';
import { ThemedText } from '../common/ThemedText';

interface DayCardProps {
  dailyStat: DailyStat | undefined;
}

export function DayCard({ dailyStat }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const { dailyGoal } = usePreferences();
  const { jumps = 0, activeSeconds = 0, activeKcal = null } = dailyStat ?? {};
  const metrics = [
    { label: t('metrics.activeTime'), value: formatDuration(activeSeconds) },
    { label: t('metrics.avgPace'), value: formatNumber(computePace(jumps, activeSeconds)), unit: t('units.perMinute') },
    { label: t('metrics.activeEnergy'), value: formatNumber(activeKcal), unit: t('units.kcal') },
  ];

  return (
    <Card tint={colors.accent} style={styles.card}>
      <GoalRing jumps={jumps} goal={dailyGoal} />
      <View style={styles.metrics}>
        {metrics.map(({ label, value, unit }) => (
          <View key={label} accessible style={styles.metric}>
            <ThemedText preset="overline">{label}</ThemedText>
            <Measurement preset="metric" value={value} unit={unit} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    columnGap: 8,
    paddingHorizontal: 8,
    paddingVertical: spacing.hero,
  },
  metrics: { minWidth: 96, gap: 12 },
  metric: { gap: 1 },
});

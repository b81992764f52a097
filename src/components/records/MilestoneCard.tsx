import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNextMilestone } from '../../domain/milestones';
import { colors } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { Card } from '../common/Card';
import { HexBadge } from '../common/HexBadge';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';

interface MilestoneCardProps {
  milestones: readonly number[];
  /** Decides which badges are earned. */
  bestValue: number;
  /** Counts towards the next badge. */
  currentValue: number;
  icon: Icon;
  color: string;
  formatMilestone: (milestone: number) => string;
}

export function MilestoneCard({
  milestones,
  bestValue,
  currentValue,
  icon,
  color,
  formatMilestone,
}: MilestoneCardProps): ReactElement {
  const { t } = useTranslation();
  const nextMilestone = findNextMilestone(milestones, bestValue);

  return (
    <Card>
      <View style={styles.badges}>
        {milestones.map((milestone) => {
          const isEarned = bestValue >= milestone;
          const label = formatMilestone(milestone);
          return (
            <View
              key={milestone}
              accessible
              aria-label={`${label}: ${isEarned ? t('records.earned') : t('records.notEarned')}`}
              style={styles.badge}
            >
              <HexBadge icon={icon} color={color} size={48} isEarned={isEarned} />
              <ThemedText preset="axis" color={isEarned ? colors.textSecondary : colors.textMuted} isCentered>
                {label}
              </ThemedText>
            </View>
          );
        })}
      </View>
      <View style={styles.progress}>
        <ProgressBar
          value={nextMilestone === null ? bestValue : currentValue}
          maximum={nextMilestone ?? bestValue}
          color={color}
        />
        <ThemedText preset="caption">
          {nextMilestone === null
            ? t('records.allEarned')
            : t('common.progress', { completedCount: currentValue, totalCount: nextMilestone })}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', marginHorizontal: -8 },
  badge: { flex: 1, alignItems: 'center', gap: 6 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MilestoneCard } from './MilestoneCard';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { sumJumps } from '../../domain/dayTotals';
import type { HistoryOverview } from '../../domain/history';
import { LIFETIME_MILESTONES_JUMPS, STREAK_MILESTONES_DAYS } from '../../domain/milestones';
import { computeStreaks } from '../../domain/streaks';
import { colors } from '../../theme/colors';
import { FlameIcon, MedalIcon } from '../../theme/icons';
import { Heading } from '../common/Heading';

interface MilestoneSectionsProps {
  overview: HistoryOverview;
}

export function MilestoneSections({ overview }: MilestoneSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactNumber } = useLocale();
  const { currentDays, bestDays } = computeStreaks(overview, useToday());
  const lifetimeJumps = sumJumps(overview.dailyStats);
  const formatDays = (count: number): string => t('amounts.days', { count });

  return (
    <>
      <Heading
        level="section"
        title={t('records.streaks')}
        caption={t('dashboard.bestStreak', { days: formatDays(bestDays) })}
      />
      <MilestoneCard
        milestones={STREAK_MILESTONES_DAYS}
        bestValue={bestDays}
        currentValue={currentDays}
        icon={FlameIcon}
        color={colors.streak}
        formatMilestone={formatDays}
      />
      <Heading level="section" title={t('records.lifetime')} caption={t('amounts.jumps', { count: lifetimeJumps })} />
      <MilestoneCard
        milestones={LIFETIME_MILESTONES_JUMPS}
        bestValue={lifetimeJumps}
        currentValue={lifetimeJumps}
        icon={MedalIcon}
        color={colors.accent}
        formatMilestone={formatCompactNumber}
      />
    </>
  );
}

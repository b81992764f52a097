import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from './DayCard';
import { FirstSessionCard } from './FirstSessionCard';
import { HeatmapCard } from './HeatmapCard';
import { OnboardingCards } from './OnboardingCards';
import { QuarantineCard } from './QuarantineCard';
import { RecordsCard } from './RecordsCard';
import { TotalsTiles } from './TotalsTiles';
import { WeekCard } from './WeekCard';
import { useToday } from '../../context/ClockContext';
import { findDailyStat, getLastShownDate } from '../../domain/dayTotals';
import type { HistoryOverview } from '../../domain/history';
import type { Streaks } from '../../domain/streaks';
import { useHistory } from '../../hooks/useHistory';

interface DashboardCardsProps {
  overview: HistoryOverview;
  streaks: Streaks;
}

export function DashboardCards({ overview: { dailyStats, records }, streaks }: DashboardCardsProps): ReactElement {
  const { t } = useTranslation();
  const { hasQuarantinedSessions } = useHistory();
  const today = useToday();
  const lastDate = getLastShownDate(dailyStats, today);

  if (dailyStats.length === 0) {
    return (
      <>
        <FirstSessionCard title={t('dashboard.emptyTitle')} body={t('dashboard.emptyBody')} />
        <OnboardingCards />
        <HeatmapCard dailyStats={dailyStats} lastDate={lastDate} />
      </>
    );
  }

  return (
    <>
      {hasQuarantinedSessions && <QuarantineCard />}
      <DayCard dailyStat={findDailyStat(dailyStats, today)} />
      <TotalsTiles dailyStats={dailyStats} streaks={streaks} />
      <WeekCard dailyStats={dailyStats} lastDate={lastDate} />
      <OnboardingCards />
      <HeatmapCard dailyStats={dailyStats} lastDate={lastDate} />
      <RecordsCard records={records} />
    </>
  );
}

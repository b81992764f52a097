import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryPlaceholder } from '../components/common/HistoryPlaceholder';
import { Pill } from '../components/common/Pill';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { DashboardCards } from '../components/dashboard/DashboardCards';
import { useToday } from '../context/ClockContext';
import { useLocale } from '../context/LocaleContext';
import { computeStreaks } from '../domain/streaks';
import { useHistory } from '../hooks/useHistory';
import { colors } from '../theme/colors';
import { FlameIcon } from '../theme/icons';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = useToday();
  const { overview, hasReadError } = useHistory();
  const streaks = overview && !hasReadError ? computeStreaks(overview, today) : null;

  return (
    <ScreenScrollView hasBottomBar>
      <ScreenHeader title={t('common.today')} subtitle={formatDate(today, 'weekdayMonthDayLong')}>
        {streaks && streaks.currentDays > 0 && (
          <Pill icon={FlameIcon} color={colors.streak} label={t('amounts.days', { count: streaks.currentDays })} />
        )}
      </ScreenHeader>
      {overview && streaks ? <DashboardCards overview={overview} streaks={streaks} /> : <HistoryPlaceholder />}
    </ScreenScrollView>
  );
}

import type { ReactElement } from 'react';

import { HistoryPlaceholder } from '../components/common/HistoryPlaceholder';
import { PeriodStepper } from '../components/common/PeriodStepper';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { DayCard } from '../components/dashboard/DayCard';
import { DaySessions } from '../components/sessions/DaySessions';
import { useToday } from '../context/ClockContext';
import { useLocale } from '../context/LocaleContext';
import { shiftDate } from '../domain/calendar';
import { findDailyStat, getLastShownDate } from '../domain/dayTotals';
import { useHistory } from '../hooks/useHistory';
import type { ScreenProps } from '../navigation/routes';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const { formatDate } = useLocale();
  const { overview, sessions } = useHistory();
  const dailyStats = overview?.dailyStats ?? [];
  const dailyStat = findDailyStat(dailyStats, date);
  const lastDate = getLastShownDate(dailyStats, useToday());

  return (
    <ScreenScrollView>
      <PeriodStepper
        label={formatDate(date, 'weekdayYearMonthDay')}
        hasPrevious
        hasNext={date < lastDate}
        onStep={(days) => navigation.setParams({ date: shiftDate(date, { days }) })}
      />
      {dailyStat && <DayCard dailyStat={dailyStat} />}
      {sessions ? <DaySessions sessionIndex={sessions} date={date} /> : <HistoryPlaceholder />}
    </ScreenScrollView>
  );
}

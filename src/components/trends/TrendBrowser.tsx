import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrendCard } from './TrendCard';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { type DateRange, getYearStart } from '../../domain/calendar';
import type { DailyStat } from '../../domain/dailyStats';
import { getLastShownDate } from '../../domain/dayTotals';
import { getPeriodContaining, PERIOD_KINDS, type PeriodKind, shiftByPeriods } from '../../domain/periods';
import type { SessionSummary } from '../../domain/session';
import { computeTrend, TREND_METRICS } from '../../domain/trends';
import { CalendarXIcon } from '../../theme/icons';
import { EmptyStateCard } from '../common/EmptyStateCard';
import { PeriodStepper } from '../common/PeriodStepper';
import { SegmentedControl } from '../common/SegmentedControl';

interface TrendBrowserProps {
  sessions: readonly SessionSummary[];
  dailyStats: readonly DailyStat[];
}

export function TrendBrowser({ sessions, dailyStats }: TrendBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday, formatDate } = useLocale();
  const lastDate = getLastShownDate(dailyStats, useToday());
  const firstDate = dailyStats[0]?.date ?? lastDate;
  const [{ kind, offset }, setSelection] = useState<{ kind: PeriodKind; offset: number }>({ kind: 'week', offset: 0 });
  const period = getPeriodContaining(shiftByPeriods(lastDate, kind, offset), kind, firstWeekday);
  const trend = computeTrend(sessions, period, lastDate);

  function formatRange({ startDate, endDate }: DateRange): string {
    const style = getYearStart(endDate) === getYearStart(lastDate) ? 'monthDay' : 'yearMonthDay';
    return startDate === endDate
      ? formatDate(endDate, style)
      : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
  }

  function formatPeriod(wholePeriod: DateRange): string {
    if (kind === 'week') return formatRange(wholePeriod);
    return formatDate(wholePeriod.startDate, kind === 'year' ? 'year' : 'yearMonth');
  }

  const formatComparison = lastDate < period.endDate ? formatRange : formatPeriod;
  return (
    <>
      <SegmentedControl
        options={PERIOD_KINDS}
        selectedOption={kind}
        getLabel={(option) => t(`trends.periods.${option}`)}
        onSelect={(option) => setSelection({ kind: option, offset: 0 })}
      />
      <PeriodStepper
        label={formatPeriod(period)}
        caption={t('trends.comparedWith', { range: formatComparison(trend.comparisonRange) })}
        hasPrevious={period.startDate > firstDate}
        hasNext={offset < 0}
        onStep={(direction) => setSelection({ kind, offset: offset + direction })}
      />
      {trend.values.sessionCount === 0 ? (
        <EmptyStateCard icon={CalendarXIcon} title={t('trends.emptyPeriodTitle')} body={t('trends.emptyPeriodBody')} />
      ) : (
        TREND_METRICS.map((metric) => <TrendCard key={metric} trend={trend} metric={metric} />)
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { computeRelativeChange } from '../../domain/metrics';
import type { PeriodKind } from '../../domain/periods';
import type { Trend, TrendMetric } from '../../domain/trends';
import type { DateStyle } from '../../i18n/dateFormatter';
import { colors, getChangeColor } from '../../theme/colors';
import { BarChart } from '../charts/BarChart';
import { getSlotPosition } from '../charts/chartGeometry';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { StatFooter } from '../common/StatFooter';

interface TrendCardProps {
  trend: Trend;
  metric: TrendMetric;
}

const METRIC_COLORS: Record<TrendMetric, string> = {
  jumps: colors.accent,
  longestRun: colors.run,
  pace: colors.pace,
  sessionCount: colors.time,
};

const BUCKET_FORMATS: Record<PeriodKind, { labelStyle: DateStyle; labelStride: number; captionStyle: DateStyle }> = {
  week: { labelStyle: 'weekdayShort', labelStride: 1, captionStyle: 'weekdayMonthDay' },
  month: { labelStyle: 'dayOfMonth', labelStride: 7, captionStyle: 'weekdayMonthDay' },
  year: { labelStyle: 'monthShort', labelStride: 2, captionStyle: 'yearMonth' },
};

export function TrendCard({
  trend: { period, buckets, values, comparisonValues },
  metric,
}: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatChange, formatDate, formatNumber } = useLocale();
  const { labelStyle, labelStride, captionStyle } = BUCKET_FORMATS[period.kind];
  const unit = metric === 'pace' ? t('units.perMinute') : undefined;
  const change = computeRelativeChange(values[metric], comparisonValues[metric]);

  function formatWithUnit(value: number): string {
    if (metric === 'pace') return t('amounts.pace', { value });
    return metric === 'sessionCount' ? t('amounts.sessions', { count: value }) : t('amounts.jumps', { count: value });
  }

  const slots = buckets.map((bucket, index) => ({
    date: bucket.startDate,
    position: getSlotPosition(index, buckets.length),
    value: bucket.values?.[metric] ?? null,
  }));
  const chartProps = {
    label: t(`trends.titles.${metric}`),
    color: METRIC_COLORS[metric],
    points: slots.flatMap(({ date, position, value }) =>
      value === null
        ? []
        : { position, value, valueLabel: formatWithUnit(value), caption: formatDate(date, captionStyle) },
    ),
    axisLabels: slots
      .filter((_slot, index) => index % labelStride === 0)
      .map(({ date, position }) => ({ position, text: formatDate(date, labelStyle) })),
  };

  return (
    <Card testID={`trend-${metric}`}>
      <Heading title={chartProps.label} />
      {metric === 'jumps' || metric === 'sessionCount' ? (
        <BarChart key={period.kind + period.startDate} {...chartProps} slotCount={buckets.length} />
      ) : (
        <LineChart
          key={period.kind + period.startDate}
          {...chartProps}
          startsAtZero={metric === 'longestRun'}
          averageValue={metric === 'pace' ? values.pace : null}
        />
      )}
      <StatFooter
        stats={[
          { label: t(`trends.summaries.${metric}`), value: formatNumber(values[metric]), unit },
          { label: t('trends.change'), value: formatChange(change), color: getChangeColor(change) },
          { label: t('trends.before'), value: formatNumber(comparisonValues[metric]), unit },
        ]}
      />
    </Card>
  );
}

import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayTouchArea } from './DayTouchArea';
import { useLocale } from '../../context/LocaleContext';
import { DAYS_PER_WEEK, getRangeEndingOn } from '../../domain/calendar';
import type { DailyStat } from '../../domain/dailyStats';
import { listDayTotals, sumJumps } from '../../domain/dayTotals';
import { computeRelativeChange } from '../../domain/metrics';
import { colors, getChangeColor } from '../../theme/colors';
import { Bars, getBarBounds } from '../charts/Bars';
import { ChartCanvas } from '../charts/ChartCanvas';
import { buildPlot, computeTicks, getSlotPosition } from '../charts/chartGeometry';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { MeasuredView } from '../common/MeasuredView';
import { ThemedText } from '../common/ThemedText';

interface WeekCardProps {
  dailyStats: readonly DailyStat[];
  lastDate: string;
}

const CHART_HEIGHT = 132;
const PLOT_TOP = 8;

export function WeekCard({ dailyStats, lastDate }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatChange, formatDate } = useLocale();
  const twoWeeks = listDayTotals(dailyStats, getRangeEndingOn(lastDate, 2 * DAYS_PER_WEEK));
  const days = twoWeeks.slice(DAYS_PER_WEEK);
  const change = computeRelativeChange(sumJumps(days), sumJumps(twoWeeks.slice(0, DAYS_PER_WEEK)));
  const ticks = computeTicks(0, max(days, (day) => day.jumps) ?? 0);
  const columns = days.map(({ date, jumps }, index) => ({
    position: getSlotPosition(index, DAYS_PER_WEEK),
    value: jumps,
    text: formatDate(date, 'weekdayShort'),
  }));

  function renderChart(width: number): ReactElement {
    const plot = buildPlot({ width, height: CHART_HEIGHT, top: PLOT_TOP }, ticks);
    return (
      <DayTouchArea
        label={t('dashboard.lastSevenDays')}
        days={days}
        findDay={({ x }) => days[Math.floor((x / plot.width) * DAYS_PER_WEEK)]}
      >
        <ChartCanvas plot={plot} axisLabels={columns}>
          <Bars bars={columns.map((column) => getBarBounds(column, plot, DAYS_PER_WEEK))} color={colors.accent} />
        </ChartCanvas>
      </DayTouchArea>
    );
  }

  return (
    <Card>
      <Heading title={t('dashboard.lastSevenDays')}>
        <ThemedText preset="caption">
          {change !== null && (
            <>
              <ThemedText preset="label" color={getChangeColor(change)}>
                {formatChange(change)}
              </ThemedText>
              {' · '}
            </>
          )}
          {t('amounts.jumps', { count: sumJumps(days) })}
        </ThemedText>
      </Heading>
      <MeasuredView style={styles.chart}>{renderChart}</MeasuredView>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HEATMAP_ASPECT_RATIO, HeatmapGrid } from './HeatmapGrid';
import { useLocale } from '../../context/LocaleContext';
import type { DailyStat } from '../../domain/dailyStats';
import { sumJumps } from '../../domain/dayTotals';
import { buildHeatmap } from '../../domain/heatmap';
import { heatmapShades } from '../../theme/colors';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { MeasuredView } from '../common/MeasuredView';
import { ThemedText } from '../common/ThemedText';

interface HeatmapCardProps {
  dailyStats: readonly DailyStat[];
  lastDate: string;
}

export function HeatmapCard({ dailyStats, lastDate }: HeatmapCardProps): ReactElement {
  const { t } = useTranslation();
  const cells = buildHeatmap(dailyStats, lastDate, useLocale().firstWeekday);
  const activeDayCount = cells.filter((cell) => cell.jumps > 0).length;

  return (
    <Card style={styles.card}>
      <Heading title={t('dashboard.pastYear')} caption={t('dashboard.activeDays', { count: activeDayCount })} />
      <MeasuredView style={styles.grid}>{(width) => <HeatmapGrid cells={cells} width={width} />}</MeasuredView>
      <View style={styles.footer}>
        <ThemedText preset="caption">{t('amounts.jumps', { count: sumJumps(cells) })}</ThemedText>
        <View aria-hidden style={styles.legend}>
          <ThemedText preset="caption">{t('dashboard.less')} </ThemedText>
          {heatmapShades.map((color) => (
            <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
          ))}
          <ThemedText preset="caption"> {t('dashboard.more')}</ThemedText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  grid: { aspectRatio: HEATMAP_ASPECT_RATIO },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 2.5 },
});

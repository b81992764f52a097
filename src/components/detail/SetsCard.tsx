import { maxIndex } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import type { IntervalPlan } from '../../domain/session';
import { colors, getTintStyle } from '../../theme/colors';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { ThemedText } from '../common/ThemedText';

interface SetsCardProps {
  plan: IntervalPlan;
}

export function SetsCard({ plan }: SetsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const bestIndex = maxIndex(plan.jumpCountsBySet);

  return (
    <Card>
      <Heading
        title={`${t('detail.sets')} ${plan.setsDone}/${plan.sets}`}
        caption={t('detail.intervalPlan', { jump: formatDuration(plan.jumpSec), rest: formatDuration(plan.restSec) })}
      />
      <View style={styles.grid}>
        {plan.jumpCountsBySet.map((jumpCount, index) => {
          const label = t('detail.setLabel', { position: index + 1 });
          return (
            <View
              key={index}
              accessible
              aria-label={`${label}, ${t('amounts.jumps', { count: jumpCount })}`}
              style={styles.cell}
            >
              <View style={[styles.tile, index === bestIndex && getTintStyle(colors.accent)]}>
                <ThemedText preset="axis" isSingleLine>
                  {label}
                </ThemedText>
                <ThemedText preset="value" color={index === bestIndex ? colors.accent : colors.text} isSingleLine>
                  {formatNumber(jumpCount)}
                </ThemedText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
});

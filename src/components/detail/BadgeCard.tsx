import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import type { Badge } from '../../domain/records';
import { recordColors } from '../../theme/colors';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { RecordBadge } from '../records/RecordBadge';

interface BadgeCardProps {
  badge: Badge;
}

export function BadgeCard({ badge: { kind, value, previousValue } }: BadgeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRecordValue } = useLocale();
  const valueLabel = {
    mostJumps: t('amounts.jumps', { count: value }),
    longestRun: t('amounts.inARow', { value }),
    fastestAvgJpm: t('amounts.pace', { value }),
    longestActive: formatDuration(value),
  }[kind];

  function formatMargin(margin: number): string {
    return margin < 1 ? '<1' : formatRecordValue(kind, margin);
  }

  return (
    <Card accessible tint={recordColors[kind]} style={styles.card}>
      <RecordBadge kind={kind} size={44} />
      <View style={styles.texts}>
        <ThemedText preset="cardTitle">{t('detail.newRecord', { record: t(`records.kinds.${kind}`) })}</ThemedText>
        <ThemedText preset="caption">
          {previousValue === null
            ? t('detail.firstRecord', { value: valueLabel })
            : t('detail.recordMargin', { value: valueLabel, margin: formatMargin(value - previousValue) })}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});

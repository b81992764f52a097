import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { getElapsedSeconds } from '../../domain/metrics';
import type { SessionSummary } from '../../domain/session';
import { RowGroup } from '../common/RowGroup';
import { ThemedText } from '../common/ThemedText';
import { formatEffortWindow } from '../records/effortWindow';

interface FactRowsProps {
  session: SessionSummary;
}

export function FactRows({ session }: FactRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const facts = [
    { label: t('metrics.activeTime'), value: formatDuration(session.activeSeconds) },
    {
      label: t('detail.pausedTime'),
      value: formatDuration(session.pausedSeconds),
      isHidden: session.pausedSeconds === 0,
    },
    {
      label: t('detail.restTime'),
      value: formatDuration(session.totalRestSeconds),
      isHidden: session.totalRestSeconds === 0,
    },
    { label: t('detail.elapsedTime'), value: formatDuration(getElapsedSeconds(session)) },
    { label: t('detail.doubleUnders'), value: formatNumber(session.doubleUnderCount) },
    ...session.bestEfforts.map(({ windowSeconds, jumpCount }) => ({
      label: t('records.bestEffort', { duration: formatEffortWindow(windowSeconds, t) }),
      value: t('amounts.jumps', { count: jumpCount }),
      isHidden: false,
    })),
    { label: t('detail.health'), value: session.isSavedToHealth ? t('detail.inHealth') : t('detail.notInHealth') },
  ];

  return (
    <RowGroup>
      {facts
        .filter((fact) => !fact.isHidden)
        .map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <ThemedText preset="body">{label}</ThemedText>
            <ThemedText preset="cardTitle">{value}</ThemedText>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});

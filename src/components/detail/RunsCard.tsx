import { greatest } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import type { Run } from '../../domain/session';
import { applyOpacity, colors } from '../../theme/colors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';

interface RunsCardProps {
  runs: readonly Run[];
}

const MAX_EXPANDED_ROW_COUNT = 10;
const COLLAPSED_ROW_COUNT = 6;

/** A long list starts collapsed to its first runs and its longest. */
export function RunsCard({ runs }: RunsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const isCollapsible = runs.length > MAX_EXPANDED_ROW_COUNT;
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const longestRun = greatest(runs, (run) => run.jumps);
  const shownRuns = isCollapsed ? runs.filter((run) => run.index < COLLAPSED_ROW_COUNT || run === longestRun) : runs;

  function describeRun({ index, jumps, seconds }: Run): string {
    return [
      t('detail.runLabel', { position: index + 1 }),
      t('amounts.jumps', { count: jumps }),
      formatDuration(seconds),
    ].join(', ');
  }

  return (
    <Card>
      <Heading title={t('detail.runs')} caption={t('amounts.runs', { count: runs.length })} />
      {shownRuns.map((run) => (
        <View key={run.index} accessible aria-label={describeRun(run)} style={styles.row}>
          <ThemedText preset="caption" style={styles.position}>
            {run.index + 1}
          </ThemedText>
          <ProgressBar
            value={run.jumps}
            maximum={longestRun?.jumps ?? 0}
            color={run === longestRun ? colors.run : applyOpacity(colors.run, 0.5)}
          />
          <ThemedText preset="cardTitle" style={styles.figure}>
            {formatNumber(run.jumps)}
          </ThemedText>
          <ThemedText preset="caption" style={styles.figure}>
            {formatDuration(run.seconds)}
          </ThemedText>
        </View>
      ))}
      {isCollapsible && (
        <Button
          variant="secondary"
          label={isCollapsed ? t('detail.showAll', { total: runs.length }) : t('detail.showFewer')}
          onPress={() => setIsCollapsed(!isCollapsed)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  position: { minWidth: 26 },
  figure: { minWidth: 42, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

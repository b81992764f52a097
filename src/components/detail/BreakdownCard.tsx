import { max } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { applyOpacity } from '../../theme/colors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';

interface BreakdownCardProps {
  title: string;
  caption: string;
  color: string;
  entries: readonly { jumps: number; seconds?: number }[];
  getEntryLabel: (position: number) => string;
}

const MAX_UNFOLDED_ROW_COUNT = 10;
const FOLDED_ROW_COUNT = 6;

/** A session's runs or sets as bars. A long list starts folded to its first rows and its best one. */
export function BreakdownCard({ title, caption, color, entries, getEntryLabel }: BreakdownCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const isFoldable = entries.length > MAX_UNFOLDED_ROW_COUNT;
  const [isFolded, setIsFolded] = useState(isFoldable);
  const bestJumps = max(entries, (entry) => entry.jumps) ?? 0;
  const bestIndex = entries.findIndex((entry) => entry.jumps === bestJumps);

  return (
    <Card>
      <Heading title={title} caption={caption} />
      {entries.map(({ jumps, seconds }, index) => {
        if (isFolded && index >= FOLDED_ROW_COUNT && index !== bestIndex) return null;
        const duration = seconds === undefined ? undefined : formatDuration(seconds);
        const label = [getEntryLabel(index + 1), t('amounts.jumps', { count: jumps }), duration]
          .filter(Boolean)
          .join(', ');
        return (
          <View key={index} accessible aria-label={label} style={styles.row}>
            <ThemedText preset="caption" style={styles.number}>
              {index + 1}
            </ThemedText>
            <ProgressBar
              value={jumps}
              maximum={bestJumps}
              color={index === bestIndex ? color : applyOpacity(color, 0.5)}
            />
            <ThemedText preset="cardTitle" style={styles.figure}>
              {formatNumber(jumps)}
            </ThemedText>
            {duration !== undefined && (
              <ThemedText preset="caption" style={styles.figure}>
                {duration}
              </ThemedText>
            )}
          </View>
        );
      })}
      {isFoldable && (
        <Button
          variant="secondary"
          label={isFolded ? t('detail.showAll', { total: entries.length }) : t('detail.showFewer')}
          onPress={() => setIsFolded(!isFolded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  number: { minWidth: 26 },
  figure: { minWidth: 42, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Measurement } from './Measurement';
import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';

interface StatFooterProps {
  stats: { label: string; value: string; unit?: string; color?: string }[];
}

/** With less window width than this for each figure, they stand two to a row. */
const MIN_WIDTH_PER_STAT = 90;

/** A row of labelled figures under a divider, at the foot of a card. */
export function StatFooter({ stats }: StatFooterProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < stats.length * MIN_WIDTH_PER_STAT;
  return (
    <View style={styles.footer}>
      {stats.map(({ label, value, unit, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}${unit ?? ''}`}
          style={[styles.stat, hasTwoColumns && styles.halfWidth]}
        >
          <ThemedText preset="caption" style={styles.label}>
            {label}
          </ThemedText>
          <Measurement preset="value" value={value} unit={unit} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    rowGap: 10,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stat: { flexGrow: 1, alignItems: 'center', gap: 3 },
  halfWidth: { flexBasis: '40%' },
  label: { fontSize: 12 },
});

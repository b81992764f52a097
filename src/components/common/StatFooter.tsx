import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Measurement } from './Measurement';
import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';

interface StatFooterProps {
  stats: { label: string; value: string; unit?: string; color?: string }[];
}

/** A row of labelled figures under a divider, at the foot of a card. */
export function StatFooter({ stats }: StatFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      {stats.map(({ label, value, unit, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}${unit ?? ''}`} style={styles.stat}>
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
  label: { fontSize: 12 },
});

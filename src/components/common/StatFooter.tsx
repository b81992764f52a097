import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';

interface StatFooterProps {
  stats: { label: string; value: string; color?: string }[];
}

/** A row of labelled figures under a divider, at the foot of a card. */
export function StatFooter({ stats }: StatFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <ThemedText preset="caption" style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText preset="cardTitle" color={color}>
            {value}
          </ThemedText>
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { getTintStyle } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { radii } from '../../theme/layout';

interface PillProps {
  icon: Icon;
  label: string;
  color: string;
}

export function Pill({ icon: PillIcon, label, color }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, getTintStyle(color)]}>
      <PillIcon size={14} color={color} strokeWidth={2.4} />
      <ThemedText preset="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';

interface MeasurementProps {
  value: string;
  unit?: string;
  preset: 'hero' | 'stat' | 'metric';
  color?: string;
}

export function Measurement({ value, unit, preset, color }: MeasurementProps): ReactElement {
  return (
    <ThemedText preset={preset} color={color} isSingleLine>
      {value}
      {unit !== undefined && <Text style={[styles.unit, preset === 'hero' && styles.heroUnit]}> {unit}</Text>}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  unit: { color: colors.textMuted, fontSize: 13, fontWeight: '600', letterSpacing: 0 },
  heroUnit: { fontSize: 17 },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';

const UNIT_FONT_SIZES = { hero: 18, stat: 13, metric: 13, value: 11 };

interface MeasurementProps {
  value: string;
  unit?: string;
  preset: keyof typeof UNIT_FONT_SIZES;
  color?: string;
}

export function Measurement({ value, unit, preset, color }: MeasurementProps): ReactElement {
  return (
    <ThemedText preset={preset} color={color} isSingleLine>
      {value}
      {unit !== undefined && <Text style={[styles.unit, { fontSize: UNIT_FONT_SIZES[preset] }]}> {unit}</Text>}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  unit: { color: colors.textMuted, fontWeight: '600', letterSpacing: 0 },
});

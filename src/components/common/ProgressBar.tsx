import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';

interface ProgressBarProps {
  value: number;
  maximum: number;
  color?: string;
}

export function ProgressBar({ value, maximum, color = colors.accent }: ProgressBarProps): ReactElement {
  const percent = maximum > 0 ? Math.min(value / maximum, 1) * 100 : 0;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: 6, maxHeight: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: 3 },
});

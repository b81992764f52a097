import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

/** Stands below a scroll view, and fades its content out above a bottom bar. */
export function ScrollFade(): ReactElement {
  return <LinearGradient colors={[applyOpacity(colors.screen, 0), colors.screen]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { height: spacing.gutter, marginTop: -spacing.gutter, pointerEvents: 'none' },
});

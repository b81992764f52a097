import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTimedValue } from '../../hooks/useTimedValue';
import { colors } from '../../theme/colors';
import { durationsMs } from '../../theme/motion';

interface BackdropProps extends PropsWithChildren {
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

export function Backdrop({ onDismiss, style, children }: BackdropProps): ReactElement {
  const entrance = useTimedValue(1, durationsMs.overlay);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  return (
    <Animated.View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[styles.backdrop, style, fadeStyle]}
    >
      <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.backdrop },
});

import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTimedValue } from '../../hooks/useTimedValue';
import { colors } from '../../theme/colors';
import { durationsMs } from '../../theme/motion';

interface BackdropProps extends PropsWithChildren {
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

/** Longer than a double tap, whose second touch could otherwise confirm a deletion that nobody has read. */
const TOUCH_GUARD_MS = 450;

export function Backdrop({ onDismiss, style, children }: BackdropProps): ReactElement {
  const entrance = useTimedValue(1, durationsMs.overlay);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const [blocksTouches, setBlocksTouches] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setBlocksTouches(false), TOUCH_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[styles.backdrop, style, fadeStyle]}
    >
      <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
      {blocksTouches && <Pressable accessible={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.backdrop },
});

import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTimedValue } from '../../hooks/useTimedValue';
import { colors, getTintStyle } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';

interface CardProps extends ViewProps {
  tint?: string;
}

const RISE_DISTANCE = 10;

export function Card({ tint, style, ...viewProps }: CardProps): ReactElement {
  const entrance = useTimedValue(1, durationsMs.card);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * RISE_DISTANCE }],
  }));
  return (
    <Animated.View
      style={[styles.card, tint !== undefined && getTintStyle(tint), style, entranceStyle]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    gap: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import type { Bounds } from './chartGeometry';

interface BarProps {
  bounds: Bounds;
  color: string;
  isDimmed: boolean;
  /** The bar grows while `progress` runs from `startProgress` to 1. */
  progress: SharedValue<number>;
  startProgress: number;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const MAX_CORNER_RADIUS = 6;

export function Bar({
  bounds: { left, right, top, bottom },
  color,
  isDimmed,
  progress,
  startProgress,
}: BarProps): ReactElement {
  const width = right - left;
  const animatedProps = useAnimatedProps(() => {
    const height = (bottom - top) * Math.max(0, (progress.get() - startProgress) / (1 - startProgress));
    return { y: bottom - height, height };
  });
  return (
    <AnimatedRect
      x={left}
      width={width}
      rx={Math.min(width / 2.5, MAX_CORNER_RADIUS)}
      fill={color}
      fillOpacity={isDimmed ? 0.4 : 1}
      animatedProps={animatedProps}
    />
  );
}

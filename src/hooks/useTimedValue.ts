import { useEffect } from 'react';
import { Easing, type SharedValue, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

/** Eases from 0 to `target`, and on to each later target. Under Reduce Motion it jumps there. */
export function useTimedValue(target: number, durationMs: number): SharedValue<number> {
  const value = useSharedValue(useReducedMotion() ? target : 0);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);
  return value;
}

import { type ReactElement, useState } from 'react';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '../../context/LocaleContext';
import { useTimedValue } from '../../hooks/useTimedValue';
import { durationsMs } from '../../theme/motion';

interface CountUpProps {
  value: number;
}

export function CountUp({ value }: CountUpProps): ReactElement {
  const { formatNumber } = useLocale();
  const [countedValue, setCountedValue] = useState(0);
  const animatedValue = useTimedValue(value, durationsMs.ring);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (roundedValue) => scheduleOnRN(setCountedValue, roundedValue),
  );
  return <>{formatNumber(useReducedMotion() ? value : countedValue)}</>;
}

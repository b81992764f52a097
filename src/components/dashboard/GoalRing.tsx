import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { CountUp } from './CountUp';
import { useTimedValue } from '../../hooks/useTimedValue';
import { colors } from '../../theme/colors';
import { CircleCheckIcon } from '../../theme/icons';
import { durationsMs } from '../../theme/motion';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { ThemedText } from '../common/ThemedText';

interface GoalRingProps {
  jumps: number;
  goal: number;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SIZE = 152;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', stroke: colors.accent, strokeWidth: STROKE_WIDTH };
const MAX_FULL_SIZE_JUMPS = 9_999;

export function GoalRing({ jumps, goal }: GoalRingProps): ReactElement {
  const { t } = useTranslation();
  const scaledSize = SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.numeral);
  const progress = useTimedValue(Math.min(jumps / goal, 1), durationsMs.ring);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()) }));

  return (
    <View accessible role="img" aria-label={t('dashboard.ringLabel', { jumps, goal })}>
      <View style={styles.ring}>
        <Svg width={scaledSize} height={scaledSize} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} strokeOpacity={0.16} />
          <AnimatedCircle
            {...RING}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <View style={styles.center}>
        <ThemedText preset={jumps > MAX_FULL_SIZE_JUMPS ? 'stat' : 'ring'} isSingleLine>
          <CountUp value={jumps} />
        </ThemedText>
        <ThemedText preset="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.numeral} isSingleLine>
          {t('dashboard.goal', { goal })}
        </ThemedText>
        {jumps >= goal && <CircleCheckIcon size={18} color={colors.accent} style={styles.goalReached} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
  center: { position: 'absolute', inset: STROKE_WIDTH + 6, alignItems: 'center', justifyContent: 'center' },
  goalReached: { position: 'absolute', top: 9 },
});

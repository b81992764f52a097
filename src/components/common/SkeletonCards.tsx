import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';

const CARD_HEIGHTS = [190, 96, 180];

export function SkeletonCards(): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: durationsMs.skeletonPulse }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.cards, pulseStyle]}>
      {CARD_HEIGHTS.map((height) => (
        <Card key={height} style={{ height }}>
          <View style={styles.title} />
          <View style={styles.body} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.betweenCards },
  title: { width: '38%', height: 14, borderRadius: 7, backgroundColor: colors.track },
  body: { flex: 1, borderRadius: 10, backgroundColor: colors.track, opacity: 0.5 },
});

import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { WatchIllustration } from './WatchIllustration';
import { colors } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { radii } from '../../theme/layout';

export interface EmptyStateCardProps extends PropsWithChildren {
  title: string;
  body: string;
  /** Without one, the panel shows the watch. */
  icon?: Icon;
  color?: string;
}

const GLOW_RADIUS = 120;

/** Stands in for content that is absent or unreadable. `children` are the next step. */
export function EmptyStateCard({
  title,
  body,
  icon,
  color = colors.accent,
  children,
}: EmptyStateCardProps): ReactElement {
  const gradientId = useId();
  return (
    <Card>
      <View style={styles.panel}>
        <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS} style={styles.glow}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={color} stopOpacity={0.26} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
        </Svg>
        {icon ? <IconTile icon={icon} color={color} size={68} /> : <WatchIllustration />}
      </View>
      <View style={styles.texts}>
        <ThemedText preset="section" role="heading" isCentered style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText preset="body" isCentered>
          {body}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.panel,
  },
  title: { maxWidth: 280 },
  glow: { position: 'absolute' },
  texts: { alignItems: 'center', gap: 6, paddingTop: 2 },
});

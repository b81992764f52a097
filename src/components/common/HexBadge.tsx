import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '../../theme/colors';
import type { Icon } from '../../theme/icons';

interface HexBadgeProps {
  icon: Icon;
  color: string;
  size: number;
  isEarned?: boolean;
}

const OUTER_POINTS = '50,3 91,26.5 91,73.5 50,97 9,73.5 9,26.5';
const INNER_POINTS = '50,15 80.5,32.5 80.5,67.5 50,85 19.5,67.5 19.5,32.5';

export function HexBadge({ icon: BadgeIcon, color, size, isEarned = true }: HexBadgeProps): ReactElement {
  const badgeColor = isEarned ? color : colors.iconMuted;
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Polygon
          points={OUTER_POINTS}
          fill={badgeColor}
          fillOpacity={0.12}
          stroke={badgeColor}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Polygon points={INNER_POINTS} fill={badgeColor} fillOpacity={0.14} />
      </Svg>
      <View style={styles.icon}>
        <BadgeIcon size={size * 0.38} color={badgeColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

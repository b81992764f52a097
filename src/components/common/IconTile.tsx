import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import type { Icon } from '../../theme/icons';

interface IconTileProps {
  icon: Icon;
  color: string;
  size?: number;
}

export function IconTile({ icon: TileIcon, color, size = 34 }: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: applyOpacity(color, 0.14) },
      ]}
    >
      <TileIcon size={size * 0.52} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

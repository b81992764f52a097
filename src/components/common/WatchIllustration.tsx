import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from './BrandMark';
import { colors } from '../../theme/colors';

export function WatchIllustration(): ReactElement {
  return (
    <View style={styles.strap}>
      <View style={styles.crown} />
      <View style={styles.face}>
        <BrandMark size={46} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strap: {
    width: 44,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.track,
  },
  crown: {
    position: 'absolute',
    top: 40,
    right: -18,
    width: 8,
    height: 15,
    borderRadius: 3,
    backgroundColor: colors.iconMuted,
  },
  face: {
    width: 72,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 3,
    borderColor: colors.inputBorder,
    backgroundColor: colors.black,
  },
});

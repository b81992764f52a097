import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';
import { useTimedValue } from '../../hooks/useTimedValue';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { CloseButton } from '../common/CloseButton';

interface BottomSheetProps extends PropsWithChildren {
  onClose: () => void;
}

const SLIDE_DISTANCE = 240;

export function BottomSheet({ onClose, children }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const entrance = useTimedValue(1, durationsMs.overlay);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - entrance.get()) * SLIDE_DISTANCE }] }));

  return (
    <Backdrop onDismiss={onClose} style={[styles.backdrop, { paddingTop: insets.top + 8 }]}>
      <Animated.View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 8) }, slideStyle]}>
        {children}
        <CloseButton onPress={onClose} style={styles.closeButton} />
      </Animated.View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: 12,
    padding: spacing.hero,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  closeButton: { position: 'absolute', top: 20, right: 18 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from '../../src/components/common/ThemedText';
import { Touchable } from '../../src/components/common/Touchable';
import { colors } from '../../src/theme/colors';

interface DevButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function DevButton({ label, isSelected, onPress }: DevButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.button, isSelected && styles.selected]}>
      <ThemedText preset="caption" color={isSelected ? colors.onAccent : colors.textSecondary} isCentered>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 8, backgroundColor: colors.border },
  selected: { backgroundColor: colors.textSecondary },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { colors, getTintStyle } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { pressedOpacities } from '../../theme/motion';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  destructive: colors.error,
  plain: colors.accent,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      pressedOpacity={pressedOpacities.button}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {ButtonIcon && !isBusy && <ButtonIcon size={18} color={color} strokeWidth={2.4} />}
      <ThemedText preset="button" color={color} isCentered style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.track, borderColor: colors.inputBorder, borderWidth: 1 },
  destructive: { ...getTintStyle(colors.error), borderWidth: 1 },
  plain: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { colors } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color = colors.accent,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
      <ButtonIcon size={22} color={isDisabled ? colors.inputBorder : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

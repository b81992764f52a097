import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { colors } from '../../theme/colors';
import { XIcon } from '../../theme/icons';

interface CloseButtonProps {
  onPress: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** The touch target overlaps the container's padding, so it does not make its row taller. */
export function CloseButton({ onPress, label, style }: CloseButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={XIcon}
      label={label ?? t('common.close')}
      color={colors.textMuted}
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: -10 },
});

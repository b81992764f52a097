import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FormField, type FormFieldProps } from './FormField';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';

export function TextField({ label, error, ...inputProps }: FormFieldProps & TextInputProps): ReactElement {
  return (
    <FormField label={label} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALES.prose}
        scrollEnabled={false}
        style={[styles.input, inputProps.multiline && styles.multiline, error !== undefined && styles.invalid]}
        {...inputProps}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 104 },
  invalid: { borderColor: colors.error },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors } from '../../theme/colors';
import { MAX_FONT_SCALES, NUMERAL_PRESETS, type TextPreset, textPresets } from '../../theme/typography';

export interface ThemedTextProps extends TextProps {
  preset: TextPreset;
  color?: string;
  isCentered?: boolean;
  /** Keeps the text on one line, and shrinks it where Dynamic Type would overflow. */
  isSingleLine?: boolean;
}

const MUTED_PRESETS: readonly TextPreset[] = ['body', 'caption', 'overline', 'axis'];

export function ThemedText({
  preset,
  color,
  isCentered,
  isSingleLine,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const isNumeral = NUMERAL_PRESETS.includes(preset);
  const defaultColor = MUTED_PRESETS.includes(preset) ? colors.textMuted : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={isNumeral ? MAX_FONT_SCALES.numeral : MAX_FONT_SCALES.prose}
      numberOfLines={isSingleLine ? 1 : undefined}
      adjustsFontSizeToFit={isSingleLine}
      lineBreakStrategyIOS="standard"
      style={[
        textPresets[preset],
        { color: color ?? defaultColor },
        isNumeral && styles.numeral,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeral: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioButton, type RadioGroupProps } from './RadioButton';
import { ThemedText } from './ThemedText';
import { colors, getTintStyle } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';

export function ChipGroup<Option extends string>({
  options,
  selectedOption,
  getLabel,
  onSelect,
}: RadioGroupProps<Option>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <RadioButton key={option} isSelected={isSelected} onSelect={() => onSelect(option)} style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <ThemedText preset="label" color={isSelected ? colors.accent : colors.textSecondary}>
                {getLabel(option)}
              </ThemedText>
            </View>
          </RadioButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: 4 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedChip: { ...getTintStyle(colors.accent), borderColor: colors.accent },
});

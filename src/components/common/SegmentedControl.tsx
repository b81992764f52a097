import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioButton, type RadioGroupProps } from './RadioButton';
import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';

export function SegmentedControl<Option extends string>(props: RadioGroupProps<Option>): ReactElement {
  const { options, selectedOption, getLabel, onSelect } = props;
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map((option) => (
        <RadioButton
          key={option}
          isSelected={option === selectedOption}
          onSelect={() => onSelect(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === selectedOption && styles.selectedSegment]}>
            <ThemedText
              preset="cardTitle"
              color={option === selectedOption ? colors.onAccent : colors.textMuted}
              isSingleLine
            >
              {getLabel(option)}
            </ThemedText>
          </View>
        </RadioButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button - 4 },
  selectedSegment: { backgroundColor: colors.accent },
});

import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { useHaptics } from '../../hooks/useHaptics';

export interface RadioGroupProps<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

interface RadioButtonProps extends PropsWithChildren {
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The behaviour that chips, segments and check rows share. */
export function RadioButton({ isSelected, onSelect, style, children }: RadioButtonProps): ReactElement {
  const { playSelectionHaptic } = useHaptics();

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} style={style}>
      {children}
    </Touchable>
  );
}

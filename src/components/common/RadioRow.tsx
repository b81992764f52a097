import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { RadioButton } from './RadioButton';
import { colors } from '../../theme/colors';
import { CheckIcon } from '../../theme/icons';

interface RadioRowProps extends Omit<ListRowProps, 'onPress' | 'children'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <RadioButton isSelected={isSelected} onSelect={onSelect}>
      <ListRow {...rowProps}>{isSelected && <CheckIcon size={20} color={colors.accent} strokeWidth={2.6} />}</ListRow>
    </RadioButton>
  );
}

import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useAppModel } from '../../context/AppModelContext';
import { usePreferences } from '../../hooks/usePreferences';
import { colors } from '../../theme/colors';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface SwitchRowProps extends ListRowProps {
  preference: 'voice' | 'haptics' | 'autoPause';
}

export function SwitchRow({ preference, ...rowProps }: SwitchRowProps): ReactElement {
  const appModel = useAppModel();
  const isOn = usePreferences()[preference];
  return (
    <ListRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        onValueChange={(value) => void appModel.updatePreferences({ [preference]: value })}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
        thumbColor={colors.text}
        style={{ alignSelf: 'center' }}
      />
    </ListRow>
  );
}

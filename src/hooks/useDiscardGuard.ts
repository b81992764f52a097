import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../context/OverlayContext';

/** Asks before the screen is left while it holds typed text. */
export function useDiscardGuard(hasTypedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();

  usePreventRemove(hasTypedText, ({ data }) => {
    void showDialog({
      title: t('report.discardTitle'),
      body: t('report.discardBody'),
      choices: [{ value: 'discard', label: t('report.discard'), variant: 'destructive' }],
      dismissLabel: t('report.keepEditing'),
    }).then((choice) => {
      if (choice === 'discard') navigation.dispatch(data.action);
    });
  });
}

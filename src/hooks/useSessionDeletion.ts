import { useTranslation } from 'react-i18next';

import { useHaptics } from './useHaptics';
import { useAppModel } from '../context/AppModelContext';
import { useLocale } from '../context/LocaleContext';
import { useOverlays } from '../context/OverlayContext';
import { getSessionDate, type SessionSummary } from '../domain/session';

/** Returns a function that asks for confirmation, calls `onConfirm`, and then deletes the session. */
export function useSessionDeletion(): (session: SessionSummary, onConfirm?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const appModel = useAppModel();
  const { showDialog, showToast } = useOverlays();
  const { playDeletionHaptic } = useHaptics();

  return async (session, onConfirm) => {
    const choice = await showDialog({
      title: t('sessions.deleteTitle'),
      body: t('sessions.deleteBody', {
        jumps: t('amounts.jumps', { count: session.jumps }),
        date: formatDate(getSessionDate(session), 'yearMonthDay'),
      }),
      choices: [{ value: 'delete', label: t('sessions.delete'), variant: 'destructive' }],
      dismissLabel: t('common.cancel'),
    });
    if (choice === null) return;
    onConfirm?.();
    // A failed deletion raises its own notice.
    if (!(await appModel.deleteSession(session.id))) return;
    playDeletionHaptic();
    showToast({ tone: 'success', message: t('sessions.deleted') });
  };
}

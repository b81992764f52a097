import { useTranslation } from 'react-i18next';

import { useHaptics } from './useHaptics';
import { useAppModel } from '../context/AppModelContext';
import { useLocale } from '../context/LocaleContext';
import { useOverlays } from '../context/OverlayContext';
import { getSessionDate, type SessionSummary } from '../domain/session';

/** Returns a function that asks for confirmation, and resolves with whether the session was deleted. */
export function useSessionDeletion(): (session: SessionSummary) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const appModel = useAppModel();
  const { showDialog, showToast } = useOverlays();
  const { playDeletionHaptic } = useHaptics();

  return async (session) => {
    const choice = await showDialog({
      title: t('sessions.deleteTitle'),
      body: t('sessions.deleteBody', {
        jumps: t('amounts.jumps', { count: session.jumps }),
        date: formatDate(getSessionDate(session), 'yearMonthDay'),
      }),
      choices: [{ value: 'delete', label: t('sessions.delete'), variant: 'destructive' }],
      dismissLabel: t('common.cancel'),
    });
    if (choice === null || !(await appModel.deleteSession(session.id))) return false;
    playDeletionHaptic();
    showToast({ tone: 'success', message: t('sessions.deleted') });
    return true;
  };
}

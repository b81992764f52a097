import { useTranslation } from 'react-i18next';

import { type Task, useTask } from './useTask';
import { useAppModel } from '../context/AppModelContext';
import { useOverlays } from '../context/OverlayContext';
import { MAX_BACKUP_MEGABYTES } from '../domain/backup';

export function useBackupRestore(): Task {
  const { t } = useTranslation();
  const appModel = useAppModel();
  const { showDialog, showToast } = useOverlays();

  function askAboutDeletedSessions(count: number): Promise<'include' | 'exclude' | null> {
    return showDialog({
      title: t('backup.deletedTitle'),
      body: t('backup.deletedBody', { sessions: t('amounts.sessions', { count }) }),
      choices: [
        { value: 'include', label: t('backup.includeDeleted'), variant: 'primary' },
        { value: 'exclude', label: t('backup.excludeDeleted'), variant: 'secondary' },
      ],
      dismissLabel: t('common.cancel'),
    });
  }

  return useTask(async ({ onProgress, restart }) => {
    const result = await appModel.openBackup();
    if (result.status === 'cancelled') return;
    if (result.status === 'refused') {
      showToast({
        tone: 'error',
        message: t(`backup.refusals.${result.reason}`, { megabytes: MAX_BACKUP_MEGABYTES }),
        cause: result.cause,
      });
      return;
    }

    const { backup } = result;
    const choice =
      backup.deletedSessionCount > 0 ? await askAboutDeletedSessions(backup.deletedSessionCount) : 'exclude';
    if (choice === null) return;
    try {
      const counts = await backup.restore({ includeDeleted: choice === 'include', onProgress });
      showToast({
        tone: counts.refusedCount > 0 ? 'warning' : 'success',
        message: t('backup.restored', { ...counts }),
      });
    } catch (cause) {
      showToast({ tone: 'error', message: t('backup.restoreFailed'), onRetry: restart, cause });
    }
  });
}

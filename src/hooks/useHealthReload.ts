import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type Task, useTask } from './useTask';
import { useAppModel } from '../context/AppModelContext';
import { type Toast, useOverlays } from '../context/OverlayContext';
import type { ReloadResult } from '../services/appModel';

function describeResult(result: ReloadResult, t: TFunction, onRetry: () => void): Toast {
  if (result.status !== 'completed')
    return { tone: 'error', message: t(`reload.failures.${result.status}`), onRetry, cause: result.cause };

  const counts = [
    { key: 'reload.added', count: result.addedCount },
    { key: 'reload.savedToHealth', count: result.savedToHealthCount },
    { key: 'reload.unsaved', count: result.unsavedCount },
    { key: 'reload.unreadable', count: result.unreadableCount },
  ] as const;
  const sentences = counts
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(key, { sessions: t('amounts.sessions', { count }) }));
  if (sentences.length === 0) return { tone: 'info', message: t('reload.nothingNew') };
  return {
    tone: result.unreadableCount + result.unsavedCount > 0 ? 'warning' : 'success',
    message: sentences.join('\n'),
  };
}

export function useHealthReload(): Task {
  const { t } = useTranslation();
  const appModel = useAppModel();
  const { showToast } = useOverlays();

  return useTask(async ({ onProgress, restart }) => {
    showToast(describeResult(await appModel.reloadFromHealth(onProgress), t, restart));
  });
}

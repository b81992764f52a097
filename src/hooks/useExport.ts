import { useTranslation } from 'react-i18next';

import { type Task, useTask } from './useTask';
import { useOverlays } from '../context/OverlayContext';
import type { ProgressListener } from '../services/appModel';

export function useExport(exportFile: (onProgress: ProgressListener) => Promise<void>): Task {
  const { t } = useTranslation();
  const { showToast } = useOverlays();

  return useTask(({ onProgress, restart }) =>
    exportFile(onProgress).catch((cause: unknown) =>
      showToast({ tone: 'error', message: t('backup.exportFailed'), onRetry: restart, cause }),
    ),
  );
}

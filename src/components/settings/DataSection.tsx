import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from './TaskRow';
import { useAppModel } from '../../context/AppModelContext';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { useExport } from '../../hooks/useExport';
import { useHealthReload } from '../../hooks/useHealthReload';
import { colors } from '../../theme/colors';
import { ArchiveIcon, ArchiveRestoreIcon, FileSpreadsheetIcon, RefreshCwIcon } from '../../theme/icons';
import { Heading } from '../common/Heading';
import { RowGroup } from '../common/RowGroup';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const appModel = useAppModel();
  const healthReload = useHealthReload();
  const csvExport = useExport(appModel.exportCsv);
  const backupExport = useExport(appModel.exportBackup);
  const backupRestore = useBackupRestore();

  return (
    <>
      <Heading level="section" title={t('settings.data')} />
      <RowGroup>
        <TaskRow
          task={healthReload}
          icon={RefreshCwIcon}
          color={colors.heartRate}
          title={t('reload.title')}
          subtitle={t('reload.subtitle')}
          runningLabel={t('reload.running')}
        />
        <TaskRow
          task={csvExport}
          icon={FileSpreadsheetIcon}
          title={t('backup.exportTitle')}
          subtitle={t('backup.exportSubtitle')}
        />
        <TaskRow
          task={backupExport}
          icon={ArchiveIcon}
          color={colors.time}
          title={t('backup.backupTitle')}
          subtitle={t('backup.backupSubtitle')}
        />
        <TaskRow
          task={backupRestore}
          icon={ArchiveRestoreIcon}
          color={colors.run}
          title={t('backup.restoreTitle')}
          subtitle={t('backup.restoreSubtitle')}
        />
      </RowGroup>
    </>
  );
}

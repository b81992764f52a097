import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Task } from '../../hooks/useTask';
import { colors } from '../../theme/colors';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface TaskRowProps extends ListRowProps {
  task: Task;
  runningLabel?: string;
}

/** A row that starts a task, and shows its progress in place of the subtitle while it runs. */
export function TaskRow({
  task: { isRunning, progress, start },
  runningLabel,
  ...rowProps
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  if (!isRunning) return <ListRow {...rowProps} onPress={start} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={progress ? t('common.progress', { ...progress }) : (runningLabel ?? t('backup.running'))}
    >
      <ActivityIndicator color={colors.accent} />
    </ListRow>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useHistory';
import { TrashIcon } from '../../theme/icons';
import { EmptyStateCard } from '../common/EmptyStateCard';
import { HistoryPlaceholder } from '../common/HistoryPlaceholder';
import { ScreenScrollView } from '../common/ScreenScrollView';

/** The screen for a session id that is not in the history, or not yet. */
export function MissingSession(): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useHistory();
  return (
    <ScreenScrollView>
      {sessions ? (
        <EmptyStateCard icon={TrashIcon} title={t('detail.missingTitle')} body={t('detail.missingBody')} />
      ) : (
        <HistoryPlaceholder />
      )}
    </ScreenScrollView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryPlaceholder } from '../components/common/HistoryPlaceholder';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { FirstSessionCard } from '../components/dashboard/FirstSessionCard';
import { SessionBrowser } from '../components/sessions/SessionBrowser';
import { useLocale } from '../context/LocaleContext';
import { getSessionDate } from '../domain/session';
import { useHistory } from '../hooks/useHistory';
import { ListIcon } from '../theme/icons';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { sessions } = useHistory();
  const firstSession = sessions?.newestFirst.at(-1);

  if (!sessions || !firstSession) {
    return (
      <ScreenScrollView hasBottomBar>
        <ScreenHeader title={t('tabs.sessions')} subtitle={t('sessions.emptySubtitle')} />
        {sessions ? (
          <FirstSessionCard icon={ListIcon} title={t('sessions.emptyTitle')} body={t('sessions.emptyBody')} />
        ) : (
          <HistoryPlaceholder />
        )}
      </ScreenScrollView>
    );
  }

  const subtitle = t('sessions.subtitle', {
    sessions: t('amounts.sessions', { count: sessions.newestFirst.length }),
    month: formatDate(getSessionDate(firstSession), 'yearMonth'),
  });
  return (
    <SessionBrowser sessionIndex={sessions} header={<ScreenHeader title={t('tabs.sessions')} subtitle={subtitle} />} />
  );
}

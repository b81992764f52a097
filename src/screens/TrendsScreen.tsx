import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryPlaceholder } from '../components/common/HistoryPlaceholder';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { FirstSessionCard } from '../components/dashboard/FirstSessionCard';
import { LockedFeatureCard } from '../components/plan/LockedFeatureCard';
import { TrendBrowser } from '../components/trends/TrendBrowser';
import { useAccess } from '../context/ClockContext';
import { useHistory } from '../hooks/useHistory';
import { ChartNoAxesColumnIcon } from '../theme/icons';

export function TrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const { overview, sessions } = useHistory();
  const access = useAccess();

  function renderContent(): ReactElement {
    if (access.kind === 'expired') return <LockedFeatureCard feature="trends" />;
    if (!overview || !sessions || access.kind === 'unknown') return <HistoryPlaceholder />;
    if (sessions.newestFirst.length === 0) {
      return (
        <FirstSessionCard icon={ChartNoAxesColumnIcon} title={t('trends.emptyTitle')} body={t('trends.emptyBody')} />
      );
    }
    return <TrendBrowser sessions={sessions.newestFirst} dailyStats={overview.dailyStats} />;
  }

  return (
    <ScreenScrollView hasBottomBar hasSelectableCharts>
      <ScreenHeader title={t('tabs.trends')} subtitle={t('trends.subtitle')} />
      {renderContent()}
    </ScreenScrollView>
  );
}

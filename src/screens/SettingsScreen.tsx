import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryPlaceholder } from '../components/common/HistoryPlaceholder';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { PlanCard } from '../components/plan/PlanCard';
import { DataSection } from '../components/settings/DataSection';
import { GeneralSection } from '../components/settings/GeneralSection';
import { HelpSection } from '../components/settings/HelpSection';
import { WorkoutSection } from '../components/settings/WorkoutSection';
import { useAccess } from '../context/ClockContext';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const areSettingsRead = useAccess().kind !== 'unknown';

  return (
    <ScreenScrollView hasBottomBar>
      <ScreenHeader title={t('tabs.settings')} subtitle={t('settings.subtitle')} />
      {areSettingsRead ? (
        <>
          <PlanCard />
          <WorkoutSection />
          <GeneralSection />
          <DataSection />
        </>
      ) : (
        <HistoryPlaceholder />
      )}
      <HelpSection />
    </ScreenScrollView>
  );
}

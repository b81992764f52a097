import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPlaceholder } from './DetailPlaceholder';
import { HeartRateCard } from './HeartRateCard';
import { RunsCard } from './RunsCard';
import { SetsCard } from './SetsCard';
import { SpeedCard } from './SpeedCard';
import type { SessionSummary } from '../../domain/session';
import { useSessionDetail } from '../../hooks/useSessionDetail';
import { colors } from '../../theme/colors';
import { HeartIcon } from '../../theme/icons';
import { InfoCard } from '../common/InfoCard';
import { QuarantineCard } from '../dashboard/QuarantineCard';

interface DetailCardsProps {
  session: SessionSummary;
}

/** The cards that need the session's detail, which is read when the session opens. */
export function DetailCards({ session }: DetailCardsProps): ReactElement {
  const { t } = useTranslation();
  const state = useSessionDetail(session);
  if (state.status !== 'loaded') return <DetailPlaceholder state={state} />;
  if (state.detail === null) return <QuarantineCard title={t('detail.damagedTitle')} />;

  const { speedPoints, intervalPlan, runs, hrSamples } = state.detail;
  return (
    <>
      {speedPoints.length > 0 && <SpeedCard session={session} speedPoints={speedPoints} />}
      {speedPoints.length === 0 && session.isRebuiltFromHealth && (
        <InfoCard
          icon={HeartIcon}
          color={colors.info}
          title={t('detail.summaryOnlyTitle')}
          body={t('detail.summaryOnlyBody')}
        />
      )}
      {intervalPlan && <SetsCard plan={intervalPlan} />}
      {runs.length > 0 && <RunsCard runs={runs} />}
      <HeartRateCard session={session} hrSamples={hrSamples} />
    </>
  );
}

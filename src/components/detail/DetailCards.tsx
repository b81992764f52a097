import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownCard } from './BreakdownCard';
import { DetailPlaceholder } from './DetailPlaceholder';
import { HeartRateCard } from './HeartRateCard';
import { SpeedCard } from './SpeedCard';
import { useLocale } from '../../context/LocaleContext';
import type { SessionSummary } from '../../domain/session';
import { useSessionDetail } from '../../hooks/useSessionDetail';
import { colors } from '../../theme/colors';
import { HeartIcon } from '../../theme/icons';
import { InfoCard } from '../common/InfoCard';

interface DetailCardsProps {
  session: SessionSummary;
}

/** The cards that need the session's detail, which is read when the session opens. */
export function DetailCards({ session }: DetailCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const state = useSessionDetail(session);
  if (state.status !== 'loaded') return <DetailPlaceholder state={state} />;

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
      {intervalPlan && (
        <BreakdownCard
          title={`${t('detail.sets')} ${intervalPlan.setsDone}/${intervalPlan.sets}`}
          caption={t('detail.intervalPlan', {
            jump: formatDuration(intervalPlan.jumpSec),
            rest: formatDuration(intervalPlan.restSec),
          })}
          color={colors.accent}
          entries={intervalPlan.jumpCountsBySet.map((jumps) => ({ jumps }))}
          getEntryLabel={(position) => t('detail.setLabel', { position })}
        />
      )}
      {runs.length > 0 && (
        <BreakdownCard
          title={t('detail.runs')}
          caption={t('amounts.runs', { count: runs.length })}
          color={colors.run}
          entries={runs}
          getEntryLabel={(position) => t('detail.runLabel', { position })}
        />
      )}
      <HeartRateCard session={session} hrSamples={hrSamples} />
    </>
  );
}

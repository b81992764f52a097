import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurveChart } from './CurveChart';
import { useLocale } from '../../context/LocaleContext';
import { buildHeartRateCurve } from '../../domain/curves';
import { getElapsedSeconds } from '../../domain/metrics';
import type { HrSample, SessionSummary } from '../../domain/session';
import { colors } from '../../theme/colors';
import { HeartOffIcon } from '../../theme/icons';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { InfoCard } from '../common/InfoCard';
import { ThemedText } from '../common/ThemedText';

interface HeartRateCardProps {
  session: SessionSummary;
  hrSamples: readonly HrSample[];
}

export function HeartRateCard({ session, hrSamples }: HeartRateCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const elapsedSeconds = getElapsedSeconds(session);
  if (session.avgHr === null && hrSamples.length === 0) {
    return (
      <InfoCard
        icon={HeartOffIcon}
        color={colors.heartRate}
        title={t('detail.heartRate')}
        body={t('detail.noHeartRate')}
      />
    );
  }

  return (
    <Card>
      <Heading
        title={t('detail.heartRate')}
        caption={t('detail.heartRateSummary', {
          average: formatNumber(session.avgHr),
          maximum: formatNumber(session.maxHr),
        })}
      />
      {hrSamples.length === 0 ? (
        <ThemedText preset="body">{t('detail.heartRateInHealth')}</ThemedText>
      ) : (
        <CurveChart
          label={t('detail.heartRate')}
          curve={buildHeartRateCurve(hrSamples, elapsedSeconds)}
          elapsedSeconds={elapsedSeconds}
          formatValue={(value) => t('amounts.bpm', { value })}
          color={colors.heartRate}
        />
      )}
    </Card>
  );
}

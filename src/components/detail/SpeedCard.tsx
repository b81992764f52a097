import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurveChart } from './CurveChart';
import { useLocale } from '../../context/LocaleContext';
import { buildSpeedCurve, getSecondsPerPoint } from '../../domain/curves';
import { getElapsedSeconds } from '../../domain/metrics';
import { type SessionSummary, SPEED_BUCKET_SECONDS, type SpeedPoint } from '../../domain/session';
import { colors } from '../../theme/colors';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { ThemedText } from '../common/ThemedText';

interface SpeedCardProps {
  session: SessionSummary;
  speedPoints: readonly SpeedPoint[];
}

export function SpeedCard({ session, speedPoints }: SpeedCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const elapsedSeconds = getElapsedSeconds(session);
  const secondsPerPoint = getSecondsPerPoint(elapsedSeconds);
  const averageLabel = t('detail.averagePace', { value: session.avgJpm });
  return (
    <Card>
      <Heading title={t('detail.speed')}>
        <ThemedText preset="caption" aria-label={averageLabel}>
          <ThemedText preset="label" color={colors.averageLine}>
            {'– – '}
          </ThemedText>
          {averageLabel}
        </ThemedText>
      </Heading>
      <CurveChart
        label={t('detail.speed')}
        curve={buildSpeedCurve(speedPoints, elapsedSeconds)}
        elapsedSeconds={elapsedSeconds}
        formatValue={(value) => t('amounts.pace', { value })}
        color={colors.accent}
        averageValue={session.avgJpm}
        startsAtZero
      />
      {secondsPerPoint > SPEED_BUCKET_SECONDS && (
        <ThemedText preset="caption">
          {t('detail.averagedCurve', { duration: formatDuration(secondsPerPoint) })}
        </ThemedText>
      )}
    </Card>
  );
}

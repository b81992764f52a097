import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurveChart } from './CurveChart';
import { buildSpeedCurve } from '../../domain/curves';
import { getElapsedSeconds } from '../../domain/metrics';
import type { SessionSummary, SpeedPoint } from '../../domain/session';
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
  const elapsedSeconds = getElapsedSeconds(session);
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
    </Card>
  );
}

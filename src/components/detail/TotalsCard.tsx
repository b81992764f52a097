import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import type { SessionSummary } from '../../domain/session';
import { colors } from '../../theme/colors';
import { Card } from '../common/Card';
import { Measurement } from '../common/Measurement';
import { StatFooter } from '../common/StatFooter';

interface TotalsCardProps {
  session: SessionSummary;
}

export function TotalsCard({ session }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  return (
    <Card>
      <Measurement preset="hero" color={colors.accent} value={formatNumber(session.jumps)} unit={t('units.jumps')} />
      <StatFooter
        stats={[
          { label: t('metrics.active'), value: formatDuration(session.activeSeconds) },
          { label: t('metrics.avgPace'), value: formatNumber(session.avgJpm), unit: t('units.perMinute') },
          { label: t('metrics.peak'), value: formatNumber(session.peakJpm), unit: t('units.perMinute') },
          { label: t('metrics.longestRun'), value: formatNumber(session.longestRun) },
        ]}
      />
    </Card>
  );
}

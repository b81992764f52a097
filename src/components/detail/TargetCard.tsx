import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import type { SessionSummary } from '../../domain/session';
import { colors, modeColors } from '../../theme/colors';
import { CheckIcon, PauseIcon } from '../../theme/icons';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';

interface TargetCardProps {
  session: SessionSummary;
}

export function TargetCard({ session }: TargetCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const isTimed = session.mode === 'timed';
  const target = isTimed ? session.targetSeconds : session.targetCount;
  if (target === null) return null;

  const result = isTimed ? session.activeSeconds : session.jumps;
  const targetLabel = isTimed ? formatDuration(target) : t('amounts.jumps', { count: target });
  return (
    <Card>
      <Heading title={`${t('detail.target')} ${targetLabel}`}>
        {result >= target ? (
          <Pill icon={CheckIcon} color={colors.accent} label={t('detail.targetReached')} />
        ) : (
          <Pill icon={PauseIcon} color={colors.warning} label={t('detail.targetMissed')} />
        )}
      </Heading>
      <ProgressBar value={result} maximum={target} color={modeColors[session.mode]} />
    </Card>
  );
}

import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import type { DailyStat } from '../../domain/dailyStats';
import { sumJumps } from '../../domain/dayTotals';
import type { Streaks } from '../../domain/streaks';
import { colors } from '../../theme/colors';
import { FlameIcon, SigmaIcon } from '../../theme/icons';
import { StatTile } from '../common/StatTile';
import { TileRow } from '../common/TileRow';

interface TotalsTilesProps {
  dailyStats: readonly DailyStat[];
  streaks: Streaks;
}

export function TotalsTiles({ dailyStats, streaks }: TotalsTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <TileRow>
      <StatTile
        label={t('dashboard.streak')}
        value={formatNumber(streaks.currentDays)}
        unit={t('units.days', { count: streaks.currentDays })}
        caption={t('dashboard.bestStreak', { days: t('amounts.days', { count: streaks.bestDays }) })}
        icon={FlameIcon}
        color={colors.streak}
      />
      <StatTile
        label={t('dashboard.allTime')}
        value={formatNumber(sumJumps(dailyStats))}
        caption={t('amounts.sessions', { count: sum(dailyStats, (dailyStat) => dailyStat.sessions) })}
        icon={SigmaIcon}
        color={colors.pace}
      />
    </TileRow>
  );
}

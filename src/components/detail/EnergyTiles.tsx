import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import type { SessionSummary } from '../../domain/session';
import { colors } from '../../theme/colors';
import { BatteryMediumIcon, FlameIcon } from '../../theme/icons';
import { StatTile } from '../common/StatTile';
import { TileRow } from '../common/TileRow';

interface EnergyTilesProps {
  session: SessionSummary;
}

export function EnergyTiles({ session: { activeKcal, restingKcal } }: EnergyTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  // The parts are rounded first, so that the three figures shown add up.
  const totalKcal =
    activeKcal === null || restingKcal === null ? null : Math.round(activeKcal) + Math.round(restingKcal);

  return (
    <TileRow>
      <StatTile
        label={t('metrics.activeEnergy')}
        value={formatNumber(activeKcal)}
        unit={t('units.kcal')}
        caption={activeKcal === null ? t('detail.notMeasured') : t('detail.activeEnergyCaption')}
        icon={FlameIcon}
        color={colors.energy}
      />
      <StatTile
        label={t('metrics.totalEnergy')}
        value={formatNumber(totalKcal)}
        unit={t('units.kcal')}
        caption={restingKcal === null ? t('detail.notMeasured') : t('detail.restingEnergy', { value: restingKcal })}
        icon={BatteryMediumIcon}
        color={colors.record}
      />
    </TileRow>
  );
}

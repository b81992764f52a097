import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderRow } from './SliderRow';
import { SwitchRow } from './SwitchRow';
import { ANNOUNCE_EVERY_RANGE, DAILY_GOAL_RANGE } from '../../domain/settings';
import { colors } from '../../theme/colors';
import { GoalIcon, MegaphoneIcon, PauseIcon, VibrateIcon, VolumeIcon } from '../../theme/icons';
import { Heading } from '../common/Heading';
import { RowGroup } from '../common/RowGroup';

export function WorkoutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading level="section" title={t('settings.workout')} />
      <RowGroup>
        <SwitchRow preference="voice" icon={VolumeIcon} color={colors.time} title={t('settings.voice')} />
        <SwitchRow preference="haptics" icon={VibrateIcon} color={colors.run} title={t('settings.haptics')} />
        <SwitchRow
          preference="autoPause"
          icon={PauseIcon}
          color={colors.warning}
          title={t('settings.autoPause')}
          subtitle={t('settings.autoPauseBody')}
        />
        <SliderRow
          preference="announceEvery"
          range={ANNOUNCE_EVERY_RANGE}
          icon={MegaphoneIcon}
          color={colors.pace}
          title={t('settings.announceEvery')}
        />
        <SliderRow preference="dailyGoal" range={DAILY_GOAL_RANGE} icon={GoalIcon} title={t('settings.dailyGoal')} />
      </RowGroup>
    </>
  );
}

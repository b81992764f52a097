import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { InfoCard } from '../components/common/InfoCard';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import type { ScreenProps } from '../navigation/routes';
import { colors } from '../theme/colors';
import { ChevronsUpIcon, FootprintsIcon, PlayIcon, RefreshCwIcon, TriangleAlertIcon } from '../theme/icons';

const TOPICS = [
  { name: 'turns', icon: RefreshCwIcon, color: colors.accent },
  { name: 'start', icon: PlayIcon, color: colors.pace },
  { name: 'doubleUnders', icon: ChevronsUpIcon, color: colors.run },
  { name: 'walking', icon: FootprintsIcon, color: colors.time },
  { name: 'limits', icon: TriangleAlertIcon, color: colors.warning },
] as const;

export function CountingScreen({ navigation }: ScreenProps<'Counting'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {TOPICS.map(({ name, icon, color }) => (
        <InfoCard
          key={name}
          icon={icon}
          color={color}
          title={t(`counting.${name}.title`)}
          body={t(`counting.${name}.body`)}
        />
      ))}
      <Button
        label={t('report.title')}
        variant="secondary"
        onPress={() => navigation.navigate('Report', { sessionId: null })}
      />
    </ScreenScrollView>
  );
}

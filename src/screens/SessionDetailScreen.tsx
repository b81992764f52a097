import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { InfoCard } from '../components/common/InfoCard';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { BadgeCard } from '../components/detail/BadgeCard';
import { DetailCards } from '../components/detail/DetailCards';
import { EnergyTiles } from '../components/detail/EnergyTiles';
import { FactRows } from '../components/detail/FactRows';
import { MissingSession } from '../components/detail/MissingSession';
import { SessionHeader } from '../components/detail/SessionHeader';
import { TargetCard } from '../components/detail/TargetCard';
import { TotalsCard } from '../components/detail/TotalsCard';
import { useAccess } from '../context/ClockContext';
import { useHistory } from '../hooks/useHistory';
import { useSessionDeletion } from '../hooks/useSessionDeletion';
import type { ScreenProps } from '../navigation/routes';
import { colors } from '../theme/colors';
import { LockIcon, MessageSquareWarningIcon, RotateCcwIcon, ShareIcon, TrashIcon } from '../theme/icons';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { sessions } = useHistory();
  const access = useAccess();
  const requestDeletion = useSessionDeletion();
  const session = sessions?.byId.get(sessionId);
  if (!session) return <MissingSession />;

  return (
    <>
      <ScreenScrollView hasBottomBar hasSelectableCharts>
        <SessionHeader session={session} />
        <TotalsCard session={session} />
        {session.status === 'recovered' && (
          <InfoCard
            icon={RotateCcwIcon}
            color={colors.warning}
            title={t('detail.recovered')}
            body={t('detail.recoveredBody')}
          />
        )}
        {sessions?.badgesById.get(sessionId)?.map((badge) => (
          <BadgeCard key={badge.kind} badge={badge} />
        ))}
        <TargetCard session={session} />
        <DetailCards session={session} />
        <EnergyTiles session={session} />
        <FactRows session={session} />
        <RowGroup>
          <ListRow
            icon={MessageSquareWarningIcon}
            color={colors.warning}
            title={t('report.title')}
            onPress={() => navigation.navigate('Report', { sessionId })}
          />
        </RowGroup>
        <Button
          label={t('sessions.deleteSession')}
          icon={TrashIcon}
          variant="destructive"
          onPress={() => void requestDeletion(session, () => navigation.goBack())}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('share.title')}
          icon={access.kind === 'expired' ? LockIcon : ShareIcon}
          onPress={() => navigation.navigate('ShareCard', { sessionId })}
        />
      </ScreenFooter>
    </>
  );
}

import type { ReactElement } from 'react';

import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { MissingSession } from '../components/detail/MissingSession';
import { LockedFeatureCard } from '../components/plan/LockedFeatureCard';
import { SessionSharing } from '../components/share/SessionSharing';
import { useAccess } from '../context/ClockContext';
import { useHistory } from '../hooks/useHistory';
import type { ScreenProps } from '../navigation/routes';

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>): ReactElement {
  const { sessions } = useHistory();
  const session = sessions?.byId.get(route.params.sessionId);

  if (useAccess().kind === 'expired') {
    return (
      <ScreenScrollView>
        <LockedFeatureCard feature="share" />
      </ScreenScrollView>
    );
  }
  if (!session) return <MissingSession />;
  return <SessionSharing session={session} badge={sessions?.badgesById.get(session.id)?.[0]} />;
}

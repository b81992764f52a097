import type { ReactElement } from 'react';

import type { ShareCardContent } from './ShareCard';
import { SharePreview } from './SharePreview';
import { useSessionDetail } from '../../hooks/useSessionDetail';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { DetailPlaceholder } from '../detail/DetailPlaceholder';

/** Reads the speed curve before the card renders, since the card is shared as soon as it has. */
export function SessionSharing({ session, badge }: Omit<ShareCardContent, 'speedPoints'>): ReactElement {
  const state = useSessionDetail(session);
  if (state.status === 'loaded')
    return <SharePreview session={session} badge={badge} speedPoints={state.detail?.speedPoints ?? []} />;
  return (
    <ScreenScrollView>
      <DetailPlaceholder state={state} />
    </ScreenScrollView>
  );
}

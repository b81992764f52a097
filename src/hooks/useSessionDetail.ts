import { useEffect, useState } from 'react';

import { useAppModel } from '../context/AppModelContext';
import type { SessionDetail, SessionSummary } from '../domain/session';

export type SessionDetailState =
  { status: 'loading' } | { status: 'loaded'; detail: SessionDetail } | { status: 'failed'; retry: () => void };

export function useSessionDetail({ id, isRebuiltFromHealth }: SessionSummary): SessionDetailState {
  const appModel = useAppModel();
  const [state, setState] = useState<SessionDetailState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  // `isRebuiltFromHealth` changes when the watch's full file replaces the detail.
  useEffect(() => {
    let isCurrent = true;
    appModel.readSessionDetail(id).then(
      (detail) => isCurrent && setState({ status: 'loaded', detail }),
      () => isCurrent && setState({ status: 'failed', retry: () => setRetryCount(retryCount + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [appModel, id, isRebuiltFromHealth, retryCount]);

  return state;
}

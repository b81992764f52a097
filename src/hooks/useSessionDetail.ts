import { useEffect, useState } from 'react';

import { useAppModel, useServices } from '../context/AppModelContext';
import type { SessionDetail, SessionSummary } from '../domain/session';

export type SessionDetailState =
  { status: 'loading' } | { status: 'loaded'; detail: SessionDetail | null } | { status: 'failed'; retry: () => void };

export function useSessionDetail(session: SessionSummary): SessionDetailState {
  const appModel = useAppModel();
  const { logError } = useServices();
  const [state, setState] = useState<SessionDetailState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  // `session` changes when a resent file, a reload or a restore replaces the detail.
  useEffect(() => {
    let isCurrent = true;
    appModel.readSessionDetail(session.id).then(
      (detail) => isCurrent && setState({ status: 'loaded', detail }),
      (error: unknown) => {
        logError(error);
        if (isCurrent) setState({ status: 'failed', retry: () => setRetryCount(retryCount + 1) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [appModel, logError, session, retryCount]);

  return state;
}

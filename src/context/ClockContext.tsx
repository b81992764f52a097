import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';

import { useAppModel, useServices } from './AppModelContext';
import { createRequiredContext } from './createRequiredContext';
import { getLocalDate } from '../domain/calendar';
import { type Access, getAccess } from '../domain/trial';
import { useForegroundListener } from '../hooks/useForegroundListener';
import { useStore } from '../hooks/useStore';

interface AccessState extends Omit<Access, 'kind'> {
  kind: Access['kind'] | 'unknown';
}

export const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
export const [AccessContext, useAccess] = createRequiredContext<AccessState>('AccessContext');

/** Applies until the settings are read. */
const UNKNOWN_ACCESS: AccessState = { kind: 'unknown', trialDaysLeft: 0 };
const MINUTE_MS = 60_000;

/** Provides what time alone changes: the date and the trial. Consumers re-render only when their value differs. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const settings = useStore(useAppModel().settings);
  const [now, setNow] = useState(clock.getNow);

  useForegroundListener(() => setNow(clock.getNow()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getNow()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, now]);

  const { kind, trialDaysLeft } = settings ? getAccess(settings, now) : UNKNOWN_ACCESS;
  const access = useMemo((): AccessState => ({ kind, trialDaysLeft }), [kind, trialDaysLeft]);

  return (
    <TodayContext value={getLocalDate(now)}>
      <AccessContext value={access}>{children}</AccessContext>
    </TodayContext>
  );
}

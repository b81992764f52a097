import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';

import { useAppModel, useServices } from './AppModelContext';
import { createRequiredContext } from './createRequiredContext';
import { getLocalDate } from '../domain/calendar';
import { type Access, getAccess } from '../domain/trial';
import { useForegroundListener } from '../hooks/useForegroundListener';
import { useStore } from '../hooks/useStore';

export interface Plan {
  /** `unknown` until the settings are read. */
  kind: Access['kind'] | 'unknown';
  trialDaysLeft: number;
}

export const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
export const [PlanContext, usePlan] = createRequiredContext<Plan>('PlanContext');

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

  const access = settings && getAccess(settings, now);
  const kind = access?.kind ?? 'unknown';
  const trialDaysLeft = access?.kind === 'trial' ? access.daysLeft : 0;
  const plan = useMemo((): Plan => ({ kind, trialDaysLeft }), [kind, trialDaysLeft]);

  return (
    <TodayContext value={getLocalDate(now)}>
      <PlanContext value={plan}>{children}</PlanContext>
    </TodayContext>
  );
}

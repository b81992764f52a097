import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useForegroundListener } from '../hooks/useForegroundListener';
import type { AppModel } from '../services/appModel';
import { createAppModel } from '../services/createAppModel';
import type { Services } from '../services/services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [AppModelContext, useAppModel] = createRequiredContext<AppModel>('AppModelContext');

interface AppModelProviderProps extends PropsWithChildren {
  services: Services;
}

export function AppModelProvider({ services, children }: AppModelProviderProps): ReactElement {
  const [appModel] = useState(() => createAppModel(services));
  useEffect(() => appModel.start(), [appModel]);
  useForegroundListener(() => void appModel.refresh());

  return (
    <ServicesContext value={services}>
      <AppModelContext value={appModel}>{children}</AppModelContext>
    </ServicesContext>
  );
}

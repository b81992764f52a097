import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);

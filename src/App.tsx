import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootErrorBoundary } from './components/common/RootErrorBoundary';
import { OverlayHost } from './components/overlays/OverlayHost';
import { AppModelProvider } from './context/AppModelContext';
import { ClockProvider } from './context/ClockContext';
import { LocaleProvider } from './context/LocaleContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { colors } from './theme/colors';

interface AppProps {
  services: Services;
}

/** The entry point provides `services` and the safe-area insets. */
export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <AppModelProvider services={services}>
        <LocaleProvider>
          <RootErrorBoundary>
            <ClockProvider>
              <OverlayHost>
                <RootNavigator />
              </OverlayHost>
            </ClockProvider>
          </RootErrorBoundary>
        </LocaleProvider>
      </AppModelProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});

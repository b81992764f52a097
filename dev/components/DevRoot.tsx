import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevLayout } from './DevLayout';
import { DevMenu } from './DevMenu';
import { SystemSheetHost } from './SystemSheetHost';
import { App } from '../../src/App';
import { colors } from '../../src/theme/colors';
import { type LoadedScenario, loadInitialScenario, loadScenario } from '../loadScenario';
import type { ScenarioName } from '../scenarios';

export function DevRoot(): ReactElement {
  const [scenario, setScenario] = useState<LoadedScenario | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void loadInitialScenario().then(setScenario);
  }, []);

  function switchScenario(name: ScenarioName): void {
    setScenario(null);
    void loadScenario(name).then(setScenario);
  }

  return (
    <SafeAreaProvider>
      <DevLayout
        menu={
          scenario && (
            <DevMenu
              scenario={scenario}
              onSwitchScenario={switchScenario}
              onRelaunch={() => setLaunchCount(launchCount + 1)}
            />
          )
        }
      >
        {scenario ? (
          <App key={launchCount} services={scenario.services} />
        ) : (
          <ActivityIndicator aria-label="Importing the scenario" color={colors.accent} style={styles.spinner} />
        )}
        <SystemSheetHost />
      </DevLayout>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});

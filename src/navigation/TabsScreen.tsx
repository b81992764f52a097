import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps, TabName } from './routes';
import { TabBar } from './TabBar';
import { TabPanel } from './TabPanel';
import { ScrollFade } from '../components/common/ScrollFade';
import { DashboardScreen } from '../screens/DashboardScreen';
import { RecordsScreen } from '../screens/RecordsScreen';
import { SessionsScreen } from '../screens/SessionsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TrendsScreen } from '../screens/TrendsScreen';

/** Constant elements, so that switching tabs re-renders none of them. */
const TAB_SCREENS: Record<TabName, ReactElement> = {
  dashboard: <DashboardScreen />,
  sessions: <SessionsScreen />,
  trends: <TrendsScreen />,
  records: <RecordsScreen />,
  settings: <SettingsScreen />,
};

/** A tab mounts on its first visit and stays mounted. */
export function TabsScreen({ navigation, route }: ScreenProps<'Tabs'>): ReactElement {
  const selectedTab = route.params.tab;
  const insets = useSafeAreaInsets();
  const [visitedTabs, setVisitedTabs] = useState([selectedTab]);
  const [reselectionCounts, setReselectionCounts] = useState<Partial<Record<TabName, number>>>({});
  if (!visitedTabs.includes(selectedTab)) setVisitedTabs([...visitedTabs, selectedTab]);

  function selectTab(tab: TabName): void {
    if (tab === selectedTab) setReselectionCounts({ ...reselectionCounts, [tab]: (reselectionCounts[tab] ?? 0) + 1 });
    else navigation.setParams({ tab });
  }

  return (
    <>
      <View style={[styles.panels, { marginTop: insets.top }]}>
        {visitedTabs.map((tab) => (
          <TabPanel key={tab} isSelected={tab === selectedTab} reselectionCount={reselectionCounts[tab] ?? 0}>
            {TAB_SCREENS[tab]}
          </TabPanel>
        ))}
      </View>
      <ScrollFade />
      <TabBar selectedTab={selectedTab} onSelect={selectTab} />
    </>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1 },
});

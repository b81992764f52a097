import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps, TabName } from './routes';
import { TabBar } from './TabBar';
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

/** A tab mounts on its first visit and stays mounted, which keeps its scroll position. */
export function TabsScreen({ navigation, route }: ScreenProps<'Tabs'>): ReactElement {
  const selectedTab = route.params.tab;
  const insets = useSafeAreaInsets();
  const [visitedTabs, setVisitedTabs] = useState([selectedTab]);
  if (!visitedTabs.includes(selectedTab)) setVisitedTabs([...visitedTabs, selectedTab]);

  return (
    <>
      <View style={[styles.panels, { marginTop: insets.top }]}>
        {visitedTabs.map((tab) => (
          <View
            key={tab}
            role="tabpanel"
            collapsable={false}
            aria-hidden={tab !== selectedTab}
            style={[StyleSheet.absoluteFill, tab !== selectedTab && styles.hiddenPanel]}
          >
            {TAB_SCREENS[tab]}
          </View>
        ))}
      </View>
      <ScrollFade />
      <TabBar selectedTab={selectedTab} onSelect={(tab) => navigation.setParams({ tab })} />
    </>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1 },
  hiddenPanel: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});

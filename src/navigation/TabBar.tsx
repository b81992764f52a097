import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_NAMES, type TabName } from './routes';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { useHaptics } from '../hooks/useHaptics';
import { colors } from '../theme/colors';
import { ChartNoAxesColumnIcon, type Icon, LayoutGridIcon, ListIcon, SettingsIcon, TrophyIcon } from '../theme/icons';
import { MIN_TOUCH_SIZE, radii } from '../theme/layout';

interface TabBarProps {
  selectedTab: TabName;
  onSelect: (tab: TabName) => void;
}

const TAB_ICONS: Record<TabName, Icon> = {
  dashboard: LayoutGridIcon,
  sessions: ListIcon,
  trends: ChartNoAxesColumnIcon,
  records: TrophyIcon,
  settings: SettingsIcon,
};
const MIN_BOTTOM_MARGIN = 10;

export function TabBar({ selectedTab, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { playSelectionHaptic } = useHaptics();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);

  function handlePress(tab: TabName): void {
    playSelectionHaptic();
    onSelect(tab);
  }

  return (
    <View testID="tab-bar" accessibilityRole="tabbar" style={[styles.bar, { marginBottom }]}>
      {TAB_NAMES.map((tab) => {
        const TabIcon = TAB_ICONS[tab];
        const color = tab === selectedTab ? colors.accent : colors.textMuted;
        return (
          <Touchable key={tab} aria-selected={tab === selectedTab} onPress={() => handlePress(tab)} style={styles.tab}>
            <TabIcon size={23} color={color} />
            <ThemedText preset="axis" color={color} isSingleLine style={styles.label}>
              {t(`tabs.${tab}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 12,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 5,
    paddingTop: 11,
    paddingBottom: 9,
  },
  label: { fontWeight: '600' },
});

import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabPanelContext, type TabPanelState } from '../context/TabPanelContext';

/** A hidden panel stays laid out, which keeps its scroll position. */
export function TabPanel({ isSelected, reselectionCount, children }: PropsWithChildren<TabPanelState>): ReactElement {
  const state = useMemo(() => ({ isSelected, reselectionCount }), [isSelected, reselectionCount]);
  return (
    <View
      role="tabpanel"
      collapsable={false}
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
    >
      <TabPanelContext value={state}>{children}</TabPanelContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});

import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export interface TabPanelState {
  isSelected: boolean;
  /** How often the tab was pressed while already selected. */
  reselectionCount: number;
}

/** The default applies to pushed screens, which are not in a tab. */
export const TabPanelContext = createContext<TabPanelState>({ isSelected: true, reselectionCount: 0 });

/**
 * Calls `scrollToTop` when the tab is reselected. The result is for the scroll view: iOS ignores a tap on the status
 * bar unless exactly one scroll view has `scrollsToTop`.
 */
export function useTabScrolling(scrollToTop: () => void): { scrollsToTop: boolean } {
  const { isSelected, reselectionCount } = useContext(TabPanelContext);
  const onReselection = useEffectEvent(scrollToTop);
  useEffect(() => {
    if (reselectionCount > 0) onReselection();
  }, [reselectionCount]);
  return { scrollsToTop: isSelected };
}

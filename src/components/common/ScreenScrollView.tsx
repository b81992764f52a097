import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabScrolling } from '../../context/TabPanelContext';
import { spacing } from '../../theme/layout';
import { ChartSelectionArea } from '../charts/ChartSelectionArea';

interface ScreenScrollViewProps extends PropsWithChildren {
  /** A tab bar or a footer below the scroll view already clears the home indicator. */
  hasBottomBar?: boolean;
  hasSelectableCharts?: boolean;
}

/** A screen's column of cards. */
export function ScreenScrollView({ hasBottomBar, hasSelectableCharts, children }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const { scrollsToTop } = useTabScrolling(() => scrollView.current?.scrollTo({ y: 0 }));
  const paddingBottom = spacing.gutter + (hasBottomBar ? 0 : insets.bottom);
  const Content = hasSelectableCharts ? ChartSelectionArea : View;

  return (
    <ScrollView
      ref={scrollView}
      scrollsToTop={scrollsToTop}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Content style={[styles.content, { paddingBottom }]}>{children}</Content>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.betweenCards,
  },
});

import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ChartSelection, ChartSelectionContext } from '../../context/ChartSelectionContext';
import { spacing } from '../../theme/layout';
import { createStore } from '../../utils/store';

interface ScreenScrollViewProps extends PropsWithChildren {
  /** A tab bar or a footer below the scroll view already clears the home indicator. */
  hasBottomBar?: boolean;
}

/** A screen's column of cards. A tap on anything that is not a control hides the selected chart value. */
export function ScreenScrollView({ hasBottomBar, children }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [chartSelection] = useState(() => createStore<ChartSelection>(null));
  const paddingBottom = spacing.gutter + (hasBottomBar ? 0 : insets.bottom);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => chartSelection.setState(null)}
        style={[styles.content, { paddingBottom }]}
      >
        <ChartSelectionContext value={chartSelection}>{children}</ChartSelectionContext>
      </Pressable>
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
    cursor: 'auto',
  },
});

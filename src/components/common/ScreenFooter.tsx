import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollFade } from './ScrollFade';
import { spacing } from '../../theme/layout';

const MIN_BOTTOM_PADDING = 12;

/** Holds a screen's main action below its scroll view, clear of the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return (
    <>
      <ScrollFade />
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter },
});

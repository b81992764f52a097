import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { type ChartSelection, ChartSelectionContext } from '../../context/ChartSelectionContext';
import { createStore } from '../../utils/store';

/** Holds the selection of the charts inside it. A tap on anything that is not a control clears it. */
export function ChartSelectionArea({ style, children }: ViewProps): ReactElement {
  const [selection] = useState(() => createStore<ChartSelection>(null));
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => selection.setState(null)} style={[styles.area, style]}>
      <ChartSelectionContext value={selection}>{children}</ChartSelectionContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { cursor: 'auto' },
});

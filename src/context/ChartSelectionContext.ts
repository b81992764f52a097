import { useId, useSyncExternalStore } from 'react';

import { createRequiredContext } from './createRequiredContext';
import type { WritableStore } from '../utils/store';

export type ChartSelection = { chartId: string; index: number } | null;

/** One selection for a screen. It is a store, not state, so that a change re-renders only the chart concerned. */
export const [ChartSelectionContext, useChartSelectionStore] =
  createRequiredContext<WritableStore<ChartSelection>>('ChartSelectionContext');

export function useChartSelection(): [number | null, (index: number | null) => void] {
  const store = useChartSelectionStore();
  const chartId = useId();
  const selectedIndex = useSyncExternalStore(store.subscribe, () => {
    const selection = store.getState();
    return selection?.chartId === chartId ? selection.index : null;
  });
  return [selectedIndex, (index) => store.setState(index === null ? null : { chartId, index })];
}

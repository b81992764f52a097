import { max } from 'd3-array';
import type { ReactElement } from 'react';

import { Bars, getBarBounds } from './Bars';
import { computeTicks } from './chartGeometry';
import { type ChartProps, SelectableChart } from './SelectableChart';

interface BarChartProps extends ChartProps {
  color: string;
  slotCount: number;
}

export function BarChart({ color, slotCount, ...chartProps }: BarChartProps): ReactElement {
  return (
    <SelectableChart
      {...chartProps}
      ticks={computeTicks(0, max(chartProps.points, (point) => point.value) ?? 0)}
      getMarkBounds={(point, plot) => getBarBounds(point, plot, slotCount)}
      renderMarks={(_plot, bars, selectedIndex) => <Bars bars={bars} color={color} selectedIndex={selectedIndex} />}
    />
  );
}

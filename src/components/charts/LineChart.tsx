import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

import { AreaLine } from './AreaLine';
import { type Bounds, type ChartPoint, computeTicks, type Plot } from './chartGeometry';
import { type ChartProps, SelectableChart } from './SelectableChart';
import { colors } from '../../theme/colors';

export interface LineChartProps extends ChartProps {
  color: string;
  averageValue?: number | null;
  startsAtZero?: boolean;
}

const MAX_DOTTED_POINT_COUNT = 12;
const MARKER_RADIUS = 5;

function getPointBounds({ position, value }: ChartPoint, plot: Plot): Bounds {
  const x = plot.getX(position);
  const y = plot.getY(value);
  return { left: x, right: x, top: y, bottom: y };
}

export function LineChart({ color, averageValue = null, startsAtZero, ...chartProps }: LineChartProps): ReactElement {
  const [minimum = 0, maximum = 0] = extent(
    [averageValue, ...chartProps.points.map((point) => point.value)],
    (value) => value,
  );

  function renderMarks(plot: Plot, marks: Bounds[], selectedIndex: number | null): ReactElement {
    const selectedMark = selectedIndex === null ? undefined : marks[selectedIndex];
    const dottedMarks = marks.length <= MAX_DOTTED_POINT_COUNT ? marks : [];
    return (
      <>
        <AreaLine coordinates={marks.map(({ left, top }) => [left, top])} baselineY={plot.bottom} color={color} />
        {averageValue !== null && (
          <Line
            x1={0}
            x2={plot.width}
            y1={plot.getY(averageValue)}
            y2={plot.getY(averageValue)}
            stroke={colors.averageLine}
            strokeWidth={1.5}
            strokeDasharray="5 5"
          />
        )}
        {dottedMarks.map(({ left, top }) => (
          <Circle key={left} cx={left} cy={top} r={4} fill={color} stroke={colors.card} strokeWidth={1.5} />
        ))}
        {selectedMark && (
          <Circle
            cx={selectedMark.left}
            cy={selectedMark.top}
            r={MARKER_RADIUS}
            fill={color}
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  return (
    <SelectableChart
      {...chartProps}
      ticks={computeTicks(startsAtZero ? 0 : minimum, maximum)}
      getMarkBounds={getPointBounds}
      renderMarks={renderMarks}
    />
  );
}

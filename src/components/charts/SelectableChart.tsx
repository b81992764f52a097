import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';

import { ChartCanvas } from './ChartCanvas';
import {
  type AxisLabel,
  type Bounds,
  buildPlot,
  type ChartPoint,
  type Plot,
  resolveTap,
  type TapPoint,
} from './chartGeometry';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip';
import { ChartTouchArea } from './ChartTouchArea';
import { useChartSelection } from '../../context/ChartSelectionContext';
import { useHaptics } from '../../hooks/useHaptics';
import { colors } from '../../theme/colors';
import { MeasuredView } from '../common/MeasuredView';

export interface ChartProps {
  label: string;
  points: readonly ChartPoint[];
  axisLabels: readonly AxisLabel[];
}

interface SelectableChartProps extends ChartProps {
  ticks: number[];
  getMarkBounds: (point: ChartPoint, plot: Plot) => Bounds;
  renderMarks: (plot: Plot, marks: Bounds[], selectedIndex: number | null) => ReactElement;
}

const CHART_HEIGHT = 168;
/** The band above the plot is kept for the tooltip, so that showing it moves and covers nothing. */
const PLOT_TOP = TOOLTIP_HEIGHT + 8;

export function SelectableChart({
  label,
  points,
  axisLabels,
  ticks,
  getMarkBounds,
  renderMarks,
}: SelectableChartProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useChartSelection();
  const { playSelectionHaptic } = useHaptics();
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];

  function handleTap(tap: TapPoint, marks: Bounds[]): void {
    const index = resolveTap(tap, marks, selectedIndex);
    if (index !== null) playSelectionHaptic();
    setSelectedIndex(index);
  }

  function renderChart(width: number): ReactElement {
    const plot = buildPlot({ width, height: CHART_HEIGHT, top: PLOT_TOP }, ticks);
    const marks = points.map((point) => getMarkBounds(point, plot));
    const selectedX = plot.getX(selectedPoint?.position ?? 0);
    return (
      <ChartTouchArea
        label={label}
        items={points}
        describeItem={(point) => `${point.caption}: ${point.valueLabel}`}
        onTap={(tap) => handleTap(tap, marks)}
      >
        <ChartCanvas plot={plot} axisLabels={axisLabels}>
          {selectedPoint && (
            <Line x1={selectedX} x2={selectedX} y1={TOOLTIP_HEIGHT} y2={plot.bottom} stroke={colors.iconMuted} />
          )}
          {renderMarks(plot, marks, selectedIndex)}
        </ChartCanvas>
        {selectedPoint && <ChartTooltip plot={plot} point={selectedPoint} />}
      </ChartTouchArea>
    );
  }

  return <MeasuredView style={styles.chart}>{renderChart}</MeasuredView>;
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginTop: -8 },
});

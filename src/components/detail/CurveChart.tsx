import type { ReactElement } from 'react';

import { useLocale } from '../../context/LocaleContext';
import type { CurvePoint } from '../../domain/curves';
import { SPEED_BUCKET_SECONDS } from '../../domain/session';
import { LineChart, type LineChartProps } from '../charts/LineChart';

interface CurveChartProps extends Omit<LineChartProps, 'points' | 'axisLabels'> {
  curve: readonly CurvePoint[];
  elapsedSeconds: number;
  formatValue: (value: number) => string;
}

const LABEL_POSITIONS = [0, 0.5, 1];

/** A line over the session's elapsed time, from its first bucket at the left edge to its last at the right. */
export function CurveChart({ curve, elapsedSeconds, formatValue, ...chartProps }: CurveChartProps): ReactElement {
  const { formatDuration } = useLocale();
  const lastOffsetSec = Math.max(elapsedSeconds - SPEED_BUCKET_SECONDS, curve.at(-1)?.offsetSec ?? 0, 1);
  const points = curve.map(({ offsetSec, value, plottedValue }) => ({
    position: offsetSec / lastOffsetSec,
    value: plottedValue,
    valueLabel: formatValue(value),
    caption: formatDuration(offsetSec),
  }));
  const axisLabels = LABEL_POSITIONS.map((position) => ({ position, text: formatDuration(position * elapsedSeconds) }));
  return <LineChart {...chartProps} points={points} axisLabels={axisLabels} />;
}

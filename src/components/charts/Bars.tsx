import type { ReactElement } from 'react';

import { Bar } from './Bar';
import type { Bounds, ChartPoint, Plot } from './chartGeometry';
import { useTimedValue } from '../../hooks/useTimedValue';
import { durationsMs } from '../../theme/motion';

interface BarsProps {
  bars: readonly Bounds[];
  color: string;
  selectedIndex?: number | null;
}

const BAR_WIDTH_RATIO = 0.62;
const MIN_BAR_HEIGHT = 3;
/** The share of the animation that passes before the last bar starts. */
const STAGGER_RATIO = 0.5;

export function getBarBounds(
  { position, value }: Pick<ChartPoint, 'position' | 'value'>,
  plot: Plot,
  slotCount: number,
): Bounds {
  const x = plot.getX(position);
  const halfWidth = (plot.width / slotCount / 2) * BAR_WIDTH_RATIO;
  const top = value > 0 ? Math.min(plot.getY(value), plot.bottom - MIN_BAR_HEIGHT) : plot.bottom;
  return { left: x - halfWidth, right: x + halfWidth, top, bottom: plot.bottom };
}

export function Bars({ bars, color, selectedIndex = null }: BarsProps): ReactElement {
  const progress = useTimedValue(1, durationsMs.bars);
  return (
    <>
      {bars.map((bounds, index) => (
        <Bar
          key={index}
          bounds={bounds}
          color={color}
          isDimmed={selectedIndex !== null && index !== selectedIndex}
          progress={progress}
          startProgress={(STAGGER_RATIO * index) / bars.length}
        />
      ))}
    </>
  );
}

import { minIndex, range, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export interface ChartPoint {
  /** From 0 at the plot's left edge to 1 at its right edge. */
  position: number;
  value: number;
  valueLabel: string;
  caption: string;
}

export interface AxisLabel {
  position: number;
  text: string;
}

export interface Plot {
  width: number;
  top: number;
  bottom: number;
  ticks: number[];
  getX: (position: number) => number;
  getY: (value: number) => number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TapPoint {
  x: number;
  y: number;
}

export const Y_AXIS_WIDTH = 40;
export const X_AXIS_HEIGHT = 22;
const MAX_TICK_COUNT = 4;
const MAX_TAP_DISTANCE = 22;
/** On a dense line, a second tap rarely lands on exactly the same point. */
const SECOND_TAP_TOLERANCE = 3;

/** Two to four whole, round values that enclose the extent. */
export function computeTicks(minimum: number, maximum: number): number[] {
  const upperBound = Math.max(maximum, minimum + 1);
  function listTicks(intervalCount: number): number[] {
    const step = Math.max(1, tickStep(minimum, upperBound, intervalCount));
    const ticks = range(Math.floor(minimum / step), Math.ceil(upperBound / step) + 1).map((index) => index * step);
    return ticks.length <= MAX_TICK_COUNT ? ticks : listTicks(intervalCount * 0.75);
  }
  return listTicks(MAX_TICK_COUNT);
}

export function buildPlot(size: { width: number; height: number; top: number }, ticks: number[]): Plot {
  const width = size.width - Y_AXIS_WIDTH;
  const bottom = size.height - X_AXIS_HEIGHT;
  const getY = scaleLinear([Math.min(...ticks), Math.max(...ticks)], [bottom, size.top]);
  return { width, top: size.top, bottom, ticks, getX: (position) => position * width, getY };
}

/** The centre of one of `slotCount` equal columns. */
export function getSlotPosition(index: number, slotCount: number): number {
  return (index + 0.5) / slotCount;
}

function measureDistance({ x, y }: TapPoint, bounds: Bounds): number {
  return Math.hypot(Math.max(bounds.left - x, 0, x - bounds.right), Math.max(bounds.top - y, 0, y - bounds.bottom));
}

/** The nearest mark; null for a tap on an empty area, or a second tap on the selected mark. */
export function resolveTap(tap: TapPoint, marks: readonly Bounds[], selectedIndex: number | null): number | null {
  const distances = marks.map((bounds) => measureDistance(tap, bounds));
  const nearestDistance = Math.min(...distances);
  if (nearestDistance > MAX_TAP_DISTANCE) return null;
  const selectedDistance = selectedIndex === null ? undefined : distances[selectedIndex];
  const isSecondTap = selectedDistance !== undefined && selectedDistance <= nearestDistance + SECOND_TAP_TOLERANCE;
  return isSecondTap ? null : minIndex(distances);
}

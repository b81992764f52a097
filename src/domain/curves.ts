import { greatest, groups } from 'd3-array';

import { type HrSample, SPEED_BUCKET_SECONDS, type SpeedPoint } from './session';

export interface CurvePoint {
  offsetSec: number;
  /** The measured figure, which a tap shows. */
  value: number;
  /** Where the line passes. */
  plottedValue: number;
}

/** 15 minutes of buckets, which is about one for every 1.5 pt of a phone's chart. */
const MAX_POINT_COUNT = 180;
const JPM_PER_JUMP = 60 / SPEED_BUCKET_SECONDS;

/** A longer session keeps the highest point of each stretch, so every value shown was measured and the peak stays. */
function downsampleCurve(points: readonly CurvePoint[]): CurvePoint[] {
  const groupSize = Math.ceil(points.length / MAX_POINT_COUNT);
  return groups(points, (_point, index) => Math.floor(index / groupSize)).flatMap(
    ([, group]) => greatest(group, (point) => point.value) ?? [],
  );
}

/**
 * A steady pace alternates between buckets that are one jump apart. The line averages over such neighbours and no
 * others, so breaks and sprints keep their edges.
 */
function smoothQuantization(point: CurvePoint, index: number, points: readonly CurvePoint[]): CurvePoint {
  function getNeighbourValue(neighbour: CurvePoint = point): number {
    return point.value > 0 && Math.abs(neighbour.value - point.value) <= JPM_PER_JUMP ? neighbour.value : point.value;
  }
  const neighbourMean = (getNeighbourValue(points[index - 1]) + getNeighbourValue(points[index + 1])) / 2;
  return { ...point, plottedValue: (point.value + neighbourMean) / 2 };
}

/** Leaves out a partial last bucket, whose low count would draw a slowdown that did not happen. */
export function buildSpeedCurve(speedPoints: readonly SpeedPoint[], elapsedSeconds: number): CurvePoint[] {
  const points = speedPoints
    .filter(({ offsetSec }) => offsetSec === 0 || offsetSec + SPEED_BUCKET_SECONDS <= elapsedSeconds)
    .map(({ offsetSec, jpm }) => ({ offsetSec, value: jpm, plottedValue: jpm }));
  return downsampleCurve(points).map(smoothQuantization);
}

export function buildHeartRateCurve(hrSamples: readonly HrSample[]): CurvePoint[] {
  return downsampleCurve(hrSamples.map(({ offsetSec, bpm }) => ({ offsetSec, value: bpm, plottedValue: bpm })));
}

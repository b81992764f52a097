import { groups, mean } from 'd3-array';

import { type HrSample, SPEED_BUCKET_SECONDS, type SpeedPoint } from './session';

export interface CurvePoint {
  offsetSec: number;
  /** The measured figure, which a tap shows. */
  value: number;
  /** Where the line passes. */
  plottedValue: number;
}

/** A longer session has more buckets than a phone's chart has points of width. */
const MAX_UNAVERAGED_SECONDS = 1800;
const AVERAGING_STEP_SECONDS = 30;
const MAX_AVERAGED_POINT_COUNT = 90;
const JPM_PER_JUMP = 60 / SPEED_BUCKET_SECONDS;

/** The span that one point averages: 5 s, or a multiple of 30 s in a long session. */
export function getSecondsPerPoint(elapsedSeconds: number): number {
  if (elapsedSeconds <= MAX_UNAVERAGED_SECONDS) return SPEED_BUCKET_SECONDS;
  return Math.ceil(elapsedSeconds / MAX_AVERAGED_POINT_COUNT / AVERAGING_STEP_SECONDS) * AVERAGING_STEP_SECONDS;
}

function buildCurve<Sample extends { offsetSec: number }>(
  samples: readonly Sample[],
  elapsedSeconds: number,
  getValue: (sample: Sample) => number,
): CurvePoint[] {
  const secondsPerPoint = getSecondsPerPoint(elapsedSeconds);
  return groups(samples, ({ offsetSec }) => offsetSec - (offsetSec % secondsPerPoint)).map(([offsetSec, group]) => {
    const value = mean(group, getValue) ?? 0;
    return { offsetSec, value, plottedValue: value };
  });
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
  const wholeBuckets = speedPoints.filter(
    ({ offsetSec }) => offsetSec === 0 || offsetSec + SPEED_BUCKET_SECONDS <= elapsedSeconds,
  );
  return buildCurve(wholeBuckets, elapsedSeconds, (point) => point.jpm).map(smoothQuantization);
}

export function buildHeartRateCurve(hrSamples: readonly HrSample[], elapsedSeconds: number): CurvePoint[] {
  return buildCurve(hrSamples, elapsedSeconds, (sample) => sample.bpm);
}

import { groups, mean } from 'd3-array';

import { type HrSample, SPEED_BUCKET_SECONDS, type SpeedPoint } from './session';

export interface CurvePoint {
  offsetSec: number;
  /** The figure that a tap shows. */
  value: number;
  /** Where the line passes. */
  plottedValue: number;
}

export interface Curve {
  /** 5, or a multiple of it in a session that has too many buckets to draw. */
  secondsPerPoint: number;
  points: CurvePoint[];
}

/** 15 minutes of buckets, which is about one for every 1.5 pt of a phone's chart. */
const MAX_POINT_COUNT = 180;
const JPM_PER_JUMP = 60 / SPEED_BUCKET_SECONDS;

function buildCurve<Sample extends { offsetSec: number }>(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number,
): Curve {
  const bucketCount = Math.floor((samples.at(-1)?.offsetSec ?? 0) / SPEED_BUCKET_SECONDS) + 1;
  const secondsPerPoint = Math.ceil(bucketCount / MAX_POINT_COUNT) * SPEED_BUCKET_SECONDS;
  const points = groups(samples, (sample) => Math.floor(sample.offsetSec / secondsPerPoint)).map(
    ([pointIndex, group]) => {
      const value = mean(group, getValue) ?? 0;
      return { offsetSec: pointIndex * secondsPerPoint, value, plottedValue: value };
    },
  );
  return { secondsPerPoint, points };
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

export function buildSpeedCurve(speedPoints: readonly SpeedPoint[]): Curve {
  const curve = buildCurve(speedPoints, (point) => point.jpm);
  return { ...curve, points: curve.points.map(smoothQuantization) };
}

export function buildHeartRateCurve(hrSamples: readonly HrSample[]): Curve {
  return buildCurve(hrSamples, (sample) => sample.bpm);
}

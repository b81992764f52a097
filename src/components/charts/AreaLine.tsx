import { area, curveMonotoneX } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface AreaLineProps {
  coordinates: [x: number, y: number][];
  baselineY: number;
  color: string;
}

/** A monotone line over a fading fill. */
export function AreaLine({ coordinates, baselineY, color }: AreaLineProps): ReactElement {
  const gradientId = useId();
  const buildAreaPath = area()
    .y0(baselineY)
    .y1(([, y]) => y)
    .curve(curveMonotoneX);
  const buildLinePath = buildAreaPath.lineY1();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(coordinates) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(coordinates) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

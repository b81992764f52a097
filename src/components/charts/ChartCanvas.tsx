import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type AxisLabel, type Plot, X_AXIS_HEIGHT } from './chartGeometry';
import { useLocale } from '../../context/LocaleContext';
import { colors } from '../../theme/colors';
import { ThemedText } from '../common/ThemedText';

interface ChartCanvasProps extends PropsWithChildren {
  plot: Plot;
  axisLabels: readonly AxisLabel[];
}

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 14;
/** Room for the marker of a point on the plot's edge. */
const OVERHANG = 8;

/** A label at an edge of the plot stays inside it; the others are centred. */
function getLabelStyle(position: number, plot: Plot): TextStyle {
  if (position === 0) return { left: 0, textAlign: 'left' };
  if (position === 1) return { left: plot.width - LABEL_WIDTH, textAlign: 'right' };
  return { left: plot.getX(position) - LABEL_WIDTH / 2, textAlign: 'center' };
}

/** The grid and both axes, around the SVG marks in `children`. */
export function ChartCanvas({ plot, axisLabels, children }: ChartCanvasProps): ReactElement {
  const { formatCompactNumber } = useLocale();
  const width = plot.width + 2 * OVERHANG;
  const height = plot.bottom + X_AXIS_HEIGHT;
  return (
    <View>
      <Svg width={width} height={height} viewBox={`${-OVERHANG} 0 ${width} ${height}`} style={styles.svg}>
        {plot.ticks.map((tick) => (
          <Line key={tick} x1={0} x2={plot.width} y1={plot.getY(tick)} y2={plot.getY(tick)} stroke={colors.border} />
        ))}
        {children}
      </Svg>
      {plot.ticks.map((tick) => (
        <ThemedText key={tick} preset="axis" style={[styles.tickLabel, { top: plot.getY(tick) - LABEL_HEIGHT / 2 }]}>
          {formatCompactNumber(tick, Math.max(...plot.ticks))}
        </ThemedText>
      ))}
      {axisLabels.map(({ position, text }) => (
        <ThemedText key={position} preset="axis" style={[styles.axisLabel, getLabelStyle(position, plot)]}>
          {text}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  svg: { marginLeft: -OVERHANG },
  tickLabel: { position: 'absolute', right: 0, lineHeight: LABEL_HEIGHT },
  axisLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, lineHeight: LABEL_HEIGHT },
});

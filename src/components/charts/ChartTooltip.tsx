import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ChartPoint, type Plot, Y_AXIS_WIDTH } from './chartGeometry';
import { colors } from '../../theme/colors';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { ThemedText } from '../common/ThemedText';

interface ChartTooltipProps {
  plot: Plot;
  point: ChartPoint;
}

export const TOOLTIP_HEIGHT = 26;

/** Two spacers share the free width in the point's proportion, which keeps a bubble of any width inside the card. */
export function ChartTooltip({ plot, point }: ChartTooltipProps): ReactElement {
  const x = plot.getX(point.position);
  return (
    <View style={styles.row}>
      <View style={{ flex: x }} />
      <View testID="chart-tooltip" style={styles.bubble}>
        <ThemedText preset="label" maxFontSizeMultiplier={MAX_FONT_SCALES.numeral}>
          {point.valueLabel}
        </ThemedText>
        <ThemedText preset="axis">{point.caption}</ThemedText>
      </View>
      <View style={{ flex: plot.width + Y_AXIS_WIDTH - x }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  bubble: {
    height: TOOLTIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.track,
  },
});

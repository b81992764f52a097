import { least } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DayTouchArea } from './DayTouchArea';
import { useLocale } from '../../context/LocaleContext';
import { DAYS_PER_WEEK, getMonthStart } from '../../domain/calendar';
import type { HeatmapCell } from '../../domain/heatmap';
import { heatmapShades } from '../../theme/colors';
import type { TapPoint } from '../charts/chartGeometry';
import { ThemedText } from '../common/ThemedText';

interface HeatmapGridProps {
  cells: readonly HeatmapCell[];
  width: number;
}

interface GridCell extends HeatmapCell {
  column: number;
  row: number;
}

/** 365 days touch 53 weeks, which are drawn as two bands. Lengths here are in cells. */
const COLUMN_COUNT = 27;
const LABEL_HEIGHT = 2;
const LABEL_WIDTH = 3;
const BAND_HEIGHT = LABEL_HEIGHT + DAYS_PER_WEEK;
const CELL_GAP = 0.18;
const CORNER_RADIUS = 0.2;

export const HEATMAP_ASPECT_RATIO = COLUMN_COUNT / (2 * BAND_HEIGHT);

function positionCell(cell: HeatmapCell): GridCell {
  const bandIndex = Math.floor(cell.weekIndex / COLUMN_COUNT);
  return {
    ...cell,
    column: cell.weekIndex % COLUMN_COUNT,
    row: bandIndex * BAND_HEIGHT + LABEL_HEIGHT + cell.weekdayIndex,
  };
}

/** One path for all cells of a shade. Its round-joined stroke gives each square its corners. */
function buildCellsPath(cells: readonly GridCell[]): string {
  const side = (1 - CELL_GAP - 2 * CORNER_RADIUS).toFixed(2);
  return cells
    .map(({ column, row }) => `M${column + CORNER_RADIUS} ${row + CORNER_RADIUS}h${side}v${side}h-${side}z`)
    .join('');
}

/** The first day of each month that has room for its name, and the first day of a band that starts mid-month. */
function selectLabelCells(cells: readonly GridCell[]): GridCell[] {
  return cells.filter(({ date, column, weekdayIndex }, index) => {
    if (date === getMonthStart(date)) return column + LABEL_WIDTH <= COLUMN_COUNT;
    const isBandStart = index === 0 || (column === 0 && weekdayIndex === 0);
    const lastCoveredCell = cells[index - weekdayIndex + LABEL_WIDTH * DAYS_PER_WEEK - 1];
    return isBandStart && lastCoveredCell !== undefined && getMonthStart(lastCoveredCell.date) === getMonthStart(date);
  });
}

export function HeatmapGrid({ cells, width }: HeatmapGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const gridCells = cells.map(positionCell);
  const cellSize = width / COLUMN_COUNT;

  function findNearestCell({ x, y }: TapPoint): GridCell | undefined {
    return least(gridCells, ({ column, row }) => Math.hypot(column + 0.5 - x / cellSize, row + 0.5 - y / cellSize));
  }

  return (
    <DayTouchArea label={t('dashboard.pastYear')} days={cells} findDay={findNearestCell}>
      <Svg width={width} height={width / HEATMAP_ASPECT_RATIO} viewBox={`0 0 ${COLUMN_COUNT} ${2 * BAND_HEIGHT}`}>
        {heatmapShades.map((color, shade) => (
          <Path
            key={color}
            testID={`heatmap-shade-${shade}`}
            d={buildCellsPath(gridCells.filter((cell) => cell.shade === shade))}
            fill={color}
            stroke={color}
            strokeWidth={2 * CORNER_RADIUS}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {selectLabelCells(gridCells).map(({ date, column, row, weekdayIndex }) => (
        <ThemedText
          key={date}
          preset="axis"
          style={[styles.label, { left: column * cellSize, top: (row - weekdayIndex) * cellSize }]}
        >
          {formatDate(date, 'monthShort')}
        </ThemedText>
      ))}
    </DayTouchArea>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', marginTop: -17, lineHeight: 14 },
});

import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { DAYS_PER_WEEK, type LocalDate } from '@/domain/dates';
import { HEATMAP_WEEK_COUNT, type HeatmapCell, type HeatmapLevel } from '@/domain/heatmap';
import { useToday } from '@/hooks/useAppState';
import { useTheme } from '@/providers/ThemeProvider';

// In view box units. The grid scales to the available width.
const CELL_PITCH = 12;
const CELL_MARGIN = 1;
const CELL_SIZE = CELL_PITCH - 2 * CELL_MARGIN;
const VIEW_BOX = `0 0 ${HEATMAP_WEEK_COUNT * CELL_PITCH} ${DAYS_PER_WEEK * CELL_PITCH}`;

interface CellShapeProps {
  date: LocalDate;
  level: HeatmapLevel;
  columnIndex: number;
  rowIndex: number;
  isToday: boolean;
}

function CellShape({ date, level, columnIndex, rowIndex, isToday }: CellShapeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Rect
      testID={`heatmap-shade-${date}`}
      x={columnIndex * CELL_PITCH + CELL_MARGIN}
      y={rowIndex * CELL_PITCH + CELL_MARGIN}
      width={CELL_SIZE}
      height={CELL_SIZE}
      rx={3}
      fill={colors[`heatmap${level}`]}
      stroke={isToday ? colors.text : 'none'}
      strokeWidth={1.25}
    />
  );
}

interface CellTargetProps {
  /** Undefined for a future day, whose blank space selects today. */
  date: LocalDate | undefined;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Too small for a screen reader or keyboard, which reach the days from the row under the grid. */
function CellTarget({ date, today, onSelect }: CellTargetProps): ReactElement {
  return (
    <Pressable
      testID={date && `heatmap-cell-${date}`}
      accessible={false}
      tabIndex={-1}
      className="flex-1 rounded active:bg-scrim"
      onPress={() => onSelect(date ?? today)}
    />
  );
}

interface HeatmapGridProps {
  columns: HeatmapCell[][];
  onSelect: (date: LocalDate) => void;
}

/** Draws the cells under touch targets that leave no gap, so a tap selects the nearest cell. */
export function HeatmapGrid({ columns, onSelect }: HeatmapGridProps): ReactElement {
  const today = useToday();
  return (
    <View className="w-full" style={{ aspectRatio: HEATMAP_WEEK_COUNT / DAYS_PER_WEEK }}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {columns.flatMap((cells, columnIndex) =>
          cells.map(({ date, level }, rowIndex) => (
            <CellShape
              key={date}
              date={date}
              level={level}
              columnIndex={columnIndex}
              rowIndex={rowIndex}
              isToday={date === today}
            />
          )),
        )}
      </Svg>
      <View className="absolute inset-0 flex-row">
        {columns.map((cells, columnIndex) => (
          <View key={columnIndex} className="flex-1">
            {range(DAYS_PER_WEEK).map((rowIndex) => (
              <CellTarget
                key={rowIndex}
                date={cells[rowIndex]?.date}
                today={today}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

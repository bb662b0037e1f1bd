import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeatmapGrid } from '@/components/progress/HeatmapGrid';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import type { Heatmap, HeatmapLevel } from '@/domain/heatmap';
import { useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

const LEVELS: HeatmapLevel[] = [0, 1, 2, 3];
/** Monday, Wednesday and Friday. A row is too low for a label on each. */
const LABELED_WEEKDAYS = [1, 3, 5];

/** Labels each column that contains the first day of a month. */
function MonthLabels({ columns }: Pick<Heatmap, 'columns'>): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View className="ml-4 h-5 flex-row">
      {columns.map((cells, columnIndex) => {
        const firstOfMonth = cells.find(({ date }) => date.endsWith('-01'));
        return (
          <View key={columnIndex} className="flex-1 items-center">
            {firstOfMonth && (
              <Text variant="micro" color="muted" className="absolute w-10 text-center">
                {formatDate(firstOfMonth.date, 'monthShort')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

function WeekdayLabels({ weekdays }: Pick<Heatmap, 'weekdays'>): ReactElement {
  const { formatWeekday } = useFormatters();
  return (
    <View className="w-4">
      {weekdays.map((weekday) => (
        <View key={weekday} className="flex-1 justify-center">
          {LABELED_WEEKDAYS.includes(weekday) && (
            <Text variant="micro" color="muted" className="absolute">
              {formatWeekday(weekday, 'weekdayNarrow')}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function Legend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="mt-2 flex-row items-center justify-end gap-0.5">
      <Text variant="micro" color="muted" className="mr-1">
        {translate('progress.activity.less')}
      </Text>
      {LEVELS.map((level) => (
        <View
          key={level}
          className="h-2.5 w-2.5 rounded-[3px]"
          style={{ backgroundColor: colors[`heatmap${level}`] }}
        />
      ))}
      <Text variant="micro" color="muted" className="ml-1">
        {translate('progress.activity.more')}
      </Text>
    </View>
  );
}

interface HeatmapChartProps {
  heatmap: Heatmap;
  /** Read by screen readers instead of the cells and labels. */
  summary: string;
  onSelect: (date: LocalDate) => void;
}

export function HeatmapChart({ heatmap, summary, onSelect }: HeatmapChartProps): ReactElement {
  return (
    <View accessible role="img" aria-label={summary} className="pb-3 pt-4">
      <MonthLabels columns={heatmap.columns} />
      <View className="flex-row">
        <WeekdayLabels weekdays={heatmap.weekdays} />
        <View className="flex-1">
          <HeatmapGrid columns={heatmap.columns} onSelect={onSelect} />
        </View>
      </View>
      <Legend />
    </View>
  );
}

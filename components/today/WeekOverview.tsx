import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getTintColor } from '@/constants/colorUtils';
import type { LocalDate } from '@/domain/dates';
import { summarizeWeek } from '@/domain/goalProgress';
import { getActiveDates } from '@/domain/lookups';
import { getWeekDates, type Week } from '@/domain/weeks';
import { useAppState, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

function DayMarker({ date, isActive }: { date: LocalDate; isActive: boolean }): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  return (
    <View className="flex-1 items-center gap-0.5">
      {/* Yoga applies `aspect-square` before `max-w-*`, so the limit needs its own view. */}
      <View className="w-full max-w-[34px]">
        <View
          className={clsx(
            'aspect-square w-full rounded-full border-[1.5px] p-0.5',
            isToday ? 'border-onGradient' : 'border-transparent',
          )}
        >
          <View
            className="flex-1 items-center justify-center rounded-full"
            style={{ backgroundColor: getTintColor(colors.onGradient, isActive ? 1 : 0.18) }}
          >
            {isActive && <Icon name="checkBold" size={14} color="gradientEnd" />}
          </View>
        </View>
      </View>
      <Text variant="micro" color="onGradient" font={isToday ? 'bold' : 'medium'}>
        {formatDate(date, 'weekdayNarrow')}
      </Text>
    </View>
  );
}

/** The week's ring and its days with a completion, drawn on the gradient. */
export function WeekOverview({ week }: { week: Week }): ReactElement {
  const dates = getWeekDates(week);
  const summary = useAppState((state) => summarizeWeek(state.document, week.index));
  const activeDates = useAppState(({ document, today }) =>
    dates.filter((date) => date <= today && getActiveDates(document).has(date)),
  );

  return (
    <View className="flex-row items-center gap-3 px-4 pb-4">
      <ProgressRing isOnGradient percentage={summary.percentage} />
      <View className="flex-1 gap-1">
        <Text variant="caption" color="onGradient" className="px-1">
          {translate('today.weekProgress', {
            completedCount: summary.completedCount,
            count: summary.targetCount,
          })}
        </Text>
        <View
          accessible
          role="img"
          aria-label={translate('today.activeDays', { count: activeDates.length })}
          className="flex-row"
        >
          {dates.map((date) => (
            <DayMarker key={date} date={date} isActive={activeDates.includes(date)} />
          ))}
        </View>
      </View>
    </View>
  );
}

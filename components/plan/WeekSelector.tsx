import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { summarizeWeek } from '@/domain/goalProgress';
import type { Week } from '@/domain/weeks';
import { useAppState, useCurrentWeek, useFormatters, useToday } from '@/hooks/useAppState';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

function formatWeekOffset(offset: number): string {
  if (offset === 0) return translate('common.thisWeek');
  if (offset === -1) return translate('common.lastWeek');
  if (offset === 1) return translate('common.nextWeek');
  return translate(offset < 0 ? 'plan.weeksAgo' : 'plan.weeksAhead', { count: Math.abs(offset) });
}

interface WeekSelectorProps {
  week: Week;
  onSelect: (weekIndex: number) => void;
}

export function WeekSelector({ week, onSelect }: WeekSelectorProps): ReactElement {
  const today = useToday();
  const currentIndex = useCurrentWeek().index;
  const { formatWeekRange } = useFormatters();
  const percentage = useAppState((state) => summarizeWeek(state.document, week.index).percentage);
  const offset = week.index - currentIndex;

  function selectWeek(weekIndex: number): void {
    onSelect(weekIndex);
    AccessibilityInfo.announceForAccessibility(formatWeekOffset(weekIndex - currentIndex));
  }

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <IconButton
          testID="week-previous"
          icon="chevronLeft"
          label={translate('plan.previousWeek')}
          onPress={() => selectWeek(week.index - 1)}
        />
        <View accessible className="flex-1">
          <Text variant="heading" className="text-center">
            {formatWeekOffset(offset)}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            <Text testID="week-range" variant="caption" color="muted">
              {formatWeekRange(week, today)}
            </Text>
            {percentage !== null && offset <= 0 && ` · ${formatPercentage(percentage)}`}
          </Text>
        </View>
        <IconButton
          testID="week-next"
          icon="chevronRight"
          label={translate('plan.nextWeek')}
          onPress={() => selectWeek(week.index + 1)}
        />
      </View>
      {offset !== 0 && (
        <View className="-mb-3 items-center">
          <PillButton
            isPlain
            icon="calendar"
            label={translate('plan.backToThisWeek')}
            onPress={() => selectWeek(currentIndex)}
          />
        </View>
      )}
    </View>
  );
}

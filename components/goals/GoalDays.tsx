import { union } from 'es-toolkit/array/union';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayToggle } from '@/components/goals/DayToggle';
import type { LocalDate } from '@/domain/dates';
import { isGoalPlannedOn } from '@/domain/dayStatus';
import { getCompletionDates } from '@/domain/lookups';
import type { Goal, Role } from '@/domain/schemas';
import { getWeekDates, type Week } from '@/domain/weeks';
import { useActions, useAppState, useFormatters, useToday } from '@/hooks/useAppState';
import { useRoleColor } from '@/hooks/useRoleColor';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

interface GoalDaysProps {
  goal: Goal;
  role: Role;
  week: Week;
  isReadOnly?: boolean;
}

/** The goal's days. A tap on today or a past day adds or removes that completion. */
export function GoalDays({ goal, role, week, isReadOnly = false }: GoalDaysProps): ReactElement {
  const today = useToday();
  const color = useRoleColor(role);
  const { formatDate } = useFormatters();
  const { addCompletion, removeCompletion } = useActions();
  const { haptics } = useServices();
  const completedDates = useAppState((state) => getCompletionDates(state.document, goal));
  // An imported completion can lie a day outside the week. It counts, so it is shown too.
  const dates = union(getWeekDates(week), completedDates).sort();

  async function toggleCompletion(date: LocalDate): Promise<void> {
    const writeCompletion = completedDates.includes(date) ? removeCompletion : addCompletion;
    const result = await writeCompletion({ goalId: goal.id, date });
    if (result.ok) haptics.playSelection();
  }

  return (
    <View className="-mx-1 flex-row">
      {dates.map((date) => {
        const isChecked = completedDates.includes(date);
        const isPlanned = isGoalPlannedOn(goal, date);
        return (
          <DayToggle
            key={date}
            testID={`goal-day-${goal.id}-${date}`}
            letter={formatDate(date, 'weekdayNarrow')}
            label={translate(isPlanned ? 'plan.plannedDayLabel' : 'plan.dayLabel', {
              title: goal.title,
              date: formatDate(date, 'weekdayDayMonth'),
            })}
            color={color}
            isChecked={isChecked}
            isToday={date === today && !isReadOnly}
            isFuture={date > today}
            isPlanned={isPlanned}
            disabled={isReadOnly || (date > today && !isChecked)}
            onPress={() => toggleCompletion(date)}
          />
        );
      })}
    </View>
  );
}

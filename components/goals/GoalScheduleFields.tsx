import { xor } from 'es-toolkit/array/xor';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { DayToggle } from '@/components/goals/DayToggle';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_COMPLETIONS_PER_GOAL } from '@/domain/limits';
import type { GoalFormValues, GoalInput } from '@/domain/schemas';
import { getOrderedWeekdays } from '@/domain/weeks';
import { useAppState, useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

interface GoalScheduleFieldsProps {
  control: Control<GoalFormValues, unknown, GoalInput>;
}

/** The target and the planned weekdays. Picking days sets the target, which stays editable. */
export function GoalScheduleFields({ control }: GoalScheduleFieldsProps): ReactElement {
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const weekStart = useAppState((state) => state.document.profile.weekStart);
  const { field: targetField } = useController({ control, name: 'targetCount' });
  const { field: daysField } = useController({ control, name: 'plannedDays' });
  const plannedDays = daysField.value ?? [];

  function toggleWeekday(weekday: number): void {
    const nextDays = xor(plannedDays, [weekday]).sort();
    daysField.onChange(nextDays);
    if (nextDays.length > 0) targetField.onChange(nextDays.length);
  }

  return (
    <>
      <Field label={translate('goals.targetLabel')}>
        <SegmentedControl
          label={translate('goals.targetLabel')}
          value={targetField.value}
          onChange={targetField.onChange}
          segments={range(1, MAX_COMPLETIONS_PER_GOAL + 1).map((count) => ({
            value: count,
            label: String(count),
            accessibilityLabel: translate('goals.targetOption', { count }),
          }))}
        />
      </Field>
      <Field label={translate('goals.plannedDaysLabel')}>
        <View className="-mb-2 flex-row">
          {getOrderedWeekdays(weekStart).map((weekday) => (
            <DayToggle
              key={weekday}
              letter={formatWeekday(weekday, 'weekdayNarrow')}
              label={formatWeekday(weekday, 'weekday')}
              color={colors.primary}
              isChecked={plannedDays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

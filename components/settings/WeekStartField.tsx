import type { ReactElement } from 'react';

import { useChangeWeekStart } from '@/components/settings/useChangeWeekStart';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { profileSchema } from '@/domain/schemas';
import { useAppState, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function WeekStartField(): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const changeWeekStart = useChangeWeekStart();
  const { weekStart, weekStartChanges } = useAppState((state) => state.document.profile);
  const pendingChange = weekStartChanges?.findLast((change) => change.effectiveDate > today);
  const label = translate('settings.weekStart.label');
  const segments = profileSchema.shape.weekStart.options.map((value) => ({
    value,
    label: translate(`settings.weekStart.${value}`),
  }));

  return (
    <Field
      label={label}
      accessory={
        pendingChange && (
          <Text variant="caption" color="muted" className="shrink text-right">
            {translate('settings.weekStart.pending', {
              date: formatDate(pendingChange.effectiveDate, 'dayMonth'),
            })}
          </Text>
        )
      }
    >
      <SegmentedControl
        label={label}
        segments={segments}
        value={weekStart}
        onChange={changeWeekStart}
      />
    </Field>
  );
}

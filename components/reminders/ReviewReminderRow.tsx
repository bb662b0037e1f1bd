import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';
import { ReminderTimeRow } from '@/components/reminders/ReminderTimeRow';
import { AccentTile } from '@/components/ui/AccentTile';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getOrderedWeekdays } from '@/domain/weeks';
import { useActions, useAppState, useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** The review reminder's switch and, while it is on, its time and day. */
export function ReviewReminderRow(): ReactElement {
  const { formatTime, formatWeekday } = useFormatters();
  const { updateReminderSettings } = useActions();
  const { reviewOn, reviewDay, reviewTime } = useAppState((state) => state.document.reminders);
  const weekStart = useAppState((state) => state.document.profile.weekStart);

  return (
    <>
      <ReminderSwitchRow
        kind="review"
        subtitle={translate('reminders.review.schedule', {
          weekday: formatWeekday(reviewDay, 'weekday'),
          time: formatTime(reviewTime),
        })}
        leading={<AccentTile icon="calendarCheck" accent="violet" />}
      />
      {reviewOn && (
        <View className="pb-4">
          <ReminderTimeRow kind="review" />
          <SegmentedControl
            label={translate('reminders.review.dayLabel')}
            segments={getOrderedWeekdays(weekStart).map((weekday) => ({
              value: weekday,
              label: formatWeekday(weekday, 'weekdayNarrow'),
              accessibilityLabel: formatWeekday(weekday, 'weekday'),
            }))}
            value={reviewDay}
            onChange={(weekday) => updateReminderSettings({ reviewDay: weekday })}
          />
        </View>
      )}
    </>
  );
}

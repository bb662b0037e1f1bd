import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ReminderKind } from '@/domain/reminder';
import { useActions, useAppState, useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';

/** Saves the reminder's time whether or not the reminder is on. Indented to the row's title. */
export function ReminderTimeRow({ kind }: { kind: ReminderKind }): ReactElement {
  const { TimePicker } = useServices();
  const { scheme } = useTheme();
  const { formatTime } = useFormatters();
  const { updateReminderSettings } = useActions();
  const time = useAppState((state) => state.document.reminders[`${kind}Time`]);
  const uses24HourClock = useAppState((state) => state.regionalSettings.uses24HourClock);

  return (
    <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-3 pb-3 pl-12">
      <Text color="muted">{translate('reminders.time')}</Text>
      <TimePicker
        time={time}
        accessibilityLabel={translate(`reminders.${kind}.timeLabel`)}
        uses24HourClock={uses24HourClock}
        colorScheme={scheme}
        onChange={(newTime) => updateReminderSettings({ [`${kind}Time`]: newTime })}
      >
        <View className="min-h-touch justify-center rounded-xl bg-primarySoft px-4">
          <Text variant="label" font="semibold" color="primary" isNumeric>
            {formatTime(time)}
          </Text>
        </View>
      </TimePicker>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { StoneMark } from '@/components/ui/StoneMark';
import { Text } from '@/components/ui/Text';
import { getMorningMessage } from '@/domain/reminderPlan';
import { useAppState, useCurrentWeek, useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** An illustration of a lock screen with the morning reminder at the chosen time. */
export function ReminderPreview(): ReactElement {
  const { formatTime } = useFormatters();
  const weekIndex = useCurrentWeek().index;
  const time = useAppState((state) => state.document.reminders.morningTime);
  const { key, ...values } = useAppState((state) => getMorningMessage(state.document, weekIndex));
  const text = translate(`reminders.notifications.${key}.body`, values);

  return (
    <GradientCard
      accessible
      role="img"
      aria-label={translate('onboarding.reminder.previewLabel', { text })}
      className="gap-4 p-4 pt-6"
    >
      <Text variant="display" color="onGradient" className="text-center" isNumeric>
        {formatTime(time)}
      </Text>
      <View className="flex-row items-center gap-3 rounded-button bg-surface p-3">
        <View className="rounded-[10px] bg-gradientStart p-0.5">
          <StoneMark size={34} palette="onGradient" />
        </View>
        <View className="flex-1">
          <Text font="semibold">{translate(`reminders.notifications.${key}.title`)}</Text>
          <Text color="muted">{text}</Text>
        </View>
      </View>
    </GradientCard>
  );
}

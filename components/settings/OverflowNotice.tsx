import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { WeekStartEffect } from '@/domain/weekStartChange';
import { countWeekDays } from '@/domain/weeks';
import { translate } from '@/i18n/translate';

/** Names the goals whose target exceeds the shortened week, if there are any. */
export function OverflowNotice({ effect }: { effect: WeekStartEffect }): ReactElement | null {
  const { week, overflowingGoals } = effect;
  if (overflowingGoals.length === 0) return null;
  const message = translate('settings.weekStart.overflow', {
    count: overflowingGoals.length,
    dayCount: countWeekDays(week),
  });

  return (
    <View className="mb-2">
      <Notice icon="alert" tone="warning" message={message}>
        {overflowingGoals.map((goal) => (
          <Text key={goal.id} variant="caption" font="semibold" className="mt-1.5 max-w-full">
            {goal.title}
          </Text>
        ))}
      </Notice>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';

/** Quotes a review's `toChange` reflection above the plan that follows it. */
export function IntendedChangeCard({ text }: { text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <View className="gap-0.5 rounded-card bg-primarySoft px-4 py-3">
      <Text variant="caption" color="primary">
        {translate('plan.intendedChange')}
      </Text>
      <Text variant="quote">{text}</Text>
    </View>
  );
}

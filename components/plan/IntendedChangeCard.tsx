import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';

/** A longer text starts collapsed, so that it does not push the plan off the screen. */
const MAX_EXPANDED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

/** Quotes a review's `toChange` reflection above the plan that follows it. */
export function IntendedChangeCard({ text }: { text: string }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') return null;
  const isLong = text.length > MAX_EXPANDED_LENGTH;

  return (
    <View className="gap-0.5 rounded-card bg-primarySoft px-4 py-3">
      <Text variant="caption" color="primary">
        {translate('plan.intendedChange')}
      </Text>
      <Text
        variant="quote"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <View className="-mb-2.5 -mt-1 items-start">
          <PillButton
            isPlain
            label={translate(isExpanded ? 'plan.showLess' : 'plan.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Review } from '@/domain/schemas';
import { translate } from '@/i18n/translate';

export const REFLECTION_FIELDS = ['wentWell', 'toChange'] as const;

/** The review's non-empty reflections, each under its label. */
export function Reflections({ review }: { review: Review }): ReactElement {
  return (
    <>
      {REFLECTION_FIELDS.filter((field) => review[field] !== '').map((field) => (
        <View key={field} className="gap-0.5">
          <Text variant="caption" color="muted">
            {translate(`plan.reviewed.${field}`)}
          </Text>
          <Text>{review[field]}</Text>
        </View>
      ))}
    </>
  );
}

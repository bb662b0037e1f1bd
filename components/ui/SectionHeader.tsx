import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View className="-mb-1 mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

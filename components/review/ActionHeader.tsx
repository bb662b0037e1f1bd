import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A section title with `children`, a compact button, opposite it. */
export function ActionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="-mb-1.5 min-h-touch flex-row flex-wrap items-center justify-between gap-x-3 pl-1">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}

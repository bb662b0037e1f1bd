import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function PrivacyNote({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="lock" size={14} />
      <Text variant="caption" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

/** The last row of a card that has too little history, saying what will fill it. */
export function CardHint({ message }: { message: string }): ReactElement {
  return (
    <View className="pb-4">
      <Notice icon="tip" tone="primary" message={message} />
    </View>
  );
}

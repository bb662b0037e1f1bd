import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccentTile } from '@/components/ui/AccentTile';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/theme';

export function DialogIcon({ icon, accent }: { icon: IconName; accent: AccentName }): ReactElement {
  return (
    <View className="mb-3 self-center">
      <AccentTile icon={icon} accent={accent} size={56} />
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon: IconName;
  tone: Tone;
}

/** A tinted inline message. `children` appear below the text. */
export function Notice({ message, icon, tone, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text, soft } = TONES[tone];
  return (
    <View
      className="flex-row gap-2 rounded-input px-3 py-2.5"
      style={{ backgroundColor: colors[soft] }}
    >
      <Icon name={icon} size={18} color={text} />
      <View className="flex-1 items-start">
        <Text variant="caption" color={text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

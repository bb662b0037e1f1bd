import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, soft } = TONES[tone];
  return (
    <View
      testID={testID}
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor: colors[soft] }}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" font="semibold" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Omits the background, for an inline action such as "Add goal". */
  isPlain?: boolean;
}

/** A compact button inside a full-height touch target. */
export function PillButton({
  label,
  icon,
  tone = 'primary',
  isPlain = false,
  ...touchableProps
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, soft } = TONES[tone];
  return (
    <Touchable aria-label={label} className="max-w-full justify-center py-1" {...touchableProps}>
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-[18px]',
          !isPlain && 'px-3.5 py-1',
        )}
        style={!isPlain && { backgroundColor: colors[soft] }}
      >
        {icon && <Icon name={icon} size={16} color={text} />}
        <Text variant="caption" font="semibold" color={text} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  secondary: { background: 'bg-primarySoft', color: 'primary' },
  ghost: { background: 'bg-transparent', color: 'primary' },
  danger: { background: 'bg-danger', color: 'onPrimary' },
  dangerGhost: { background: 'bg-transparent', color: 'danger' },
  disabled: { background: 'bg-neutralSoft', color: 'muted' },
} satisfies Record<string, { background: string; color: ColorToken }>;

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> {
  label: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { background, color } = VARIANTS[touchableProps.disabled ? 'disabled' : variant];
  return (
    <Touchable aria-label={label} className="self-stretch" {...touchableProps}>
      <View
        className={clsx(
          'min-h-button flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
          background,
        )}
      >
        {icon && <Icon name={icon} color={color} />}
        <Text variant="heading" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

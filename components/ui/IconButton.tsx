import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> {
  icon: IconName;
  label: string;
  /** 'filled' is a bordered circle for the screen background; 'plain' sits inside a card. */
  variant?: 'filled' | 'plain';
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const enabledColor = variant === 'filled' ? 'text' : 'muted';
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        variant === 'filled' && 'border border-border bg-surface',
      )}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={touchableProps.disabled ? 'track' : enabledColor} />
    </Touchable>
  );
}
